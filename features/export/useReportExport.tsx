import { holdsPictures, LIMIT_FIGURES } from '@rowlark/core';
import { getLocales } from 'expo-localization';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter, Notice, SwitchRow } from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';
import { usePrepared } from '../../hooks/usePrepared';
import { useViewEngine } from '../../hooks/useViewEngine';
import { buildReport, paperFor, type Picture } from '../../services/report';
import { tablePropertiesOf, type ViewResult } from '../../services/views';
import { ChartCapture } from '../chart';
import { ReportAction } from './components/ReportAction';
import { ReportPreview } from './components/ReportPreview';
import { runView } from './exportModel';
import type { ExportParts, ExportSource } from './exportParts';

interface CapturedChart {
  of: ViewResult;
  picture?: Picture;
  hasFailed?: boolean;
}

/** It does no work until it is chosen. First the view is run, then its chart is drawn, and then the pages are laid out. */
export function useReportExport({ className, query }: ExportSource, isChosen: boolean): ExportParts {
  const { t } = useTranslation();
  const engine = useViewEngine();
  const formatter = useFormatter();
  const [hasPictures, setHasPictures] = useState(true);
  const [captured, setCaptured] = useState<CapturedChart>();
  const { view, properties } = query;
  const hasColumns = properties.length > 0;

  const { prepared: result } = usePrepared(
    useMemo(
      () => (isChosen && hasColumns ? () => runView(engine, query) : undefined),
      [isChosen, hasColumns, engine, query],
    ),
  );
  const chart = captured?.of === result ? captured : undefined;
  const awaitsChart = view.displayMode === 'chart' && Boolean(result?.total.count) && !chart;
  const { prepared, progress } = usePrepared(
    useMemo(() => {
      if (!result || awaitsChart) return undefined;
      const paper = paperFor(getLocales()[0].regionCode);
      const source = { ...query, title: className, result, chart: chart?.picture, hasPictures, paper };
      return () => buildReport({ ...source, now: Date.now() }, formatter, t);
    }, [result, awaitsChart, query, className, chart, hasPictures, formatter, t]),
  );

  function renderPreview(): ReactNode {
    if (!hasColumns)
      return (
        <Notice kind="warning" title={t('report.nothing.title')} message={t('report.nothing.message')} />
      );
    if (!prepared) return <Meter label={t('exporting.preparing')} fraction={progress} />;
    if ('pages' in prepared) return <ReportPreview report={prepared} />;
    const message = t(`report.tooLarge.${prepared.limit}`, LIMIT_FIGURES);
    return <Notice kind="warning" title={t('report.tooLarge.title')} message={message} />;
  }

  return {
    switches: tablePropertiesOf(view, properties).some(holdsPictures) ? (
      <SwitchRow
        label={t('report.pictures')}
        note={t('report.picturesNote')}
        value={hasPictures}
        onChange={setHasPictures}
      />
    ) : null,
    preview: (
      <>
        {chart?.hasFailed ? <Notice kind="warning" message={t('report.chartFailed')} /> : null}
        {renderPreview()}
        {result && awaitsChart ? (
          <ChartCapture
            dataClass={{ name: className, objects: query.objects }}
            view={view}
            result={result}
            onCapture={(picture) => setCaptured({ of: result, picture })}
            onFailure={() => setCaptured({ of: result, hasFailed: true })}
          />
        ) : null}
      </>
    ),
    actions: <ReportAction report={prepared && 'pages' in prepared ? prepared : undefined} />,
  };
}
