import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Card, Meter, Notice, SwitchRow } from '../../components/ui';
import { useDialect } from '../../hooks/useDialect';
import { usePrepared } from '../../hooks/usePrepared';
import { useViewEngine } from '../../hooks/useViewEngine';
import type { Writer } from '../../services/exporting';
import { CsvPreview } from './components/CsvPreview';
import { SheetActions } from './components/SheetActions';
import { WorkbookPreview } from './components/WorkbookPreview';
import { EXPORT_KINDS, prepareSheets, type ExportKind } from './exportModel';
import type { ExportParts, ExportSource } from './exportParts';

/** Undefined while no writer is chosen. */
export function useSheetExport(
  { className, query, isEverything }: ExportSource,
  writer: Writer | undefined,
): ExportParts | undefined {
  const { t } = useTranslation();
  const engine = useViewEngine();
  const [chosenKind, setKind] = useState<ExportKind>('objects');
  const [dialect, setDialect] = useDialect();
  const kind = writer?.holdsSeveralSheets ? 'objects' : chosenKind;
  const rounds = writer?.isText === true && kind === 'objects';
  const isRounded = rounds && !isEverything;
  const { prepared: sheets, progress } = usePrepared(
    useMemo(
      () => writer && (() => prepareSheets(engine, query, { className, writer, kind, isRounded }, t)),
      [engine, query, className, writer, kind, isRounded, t],
    ),
  );
  if (!writer) return undefined;
  const hasColumns = Boolean(sheets?.[0].columns.length);

  function renderPreview(): ReactNode {
    if (!sheets) return <Meter label={t('exporting.preparing')} fraction={progress} />;
    if (!hasColumns)
      return (
        <Notice
          kind="warning"
          title={t('exporting.nothingBasic.title')}
          message={t('exporting.nothingBasic.message')}
        />
      );
    return writer?.isText ? (
      <CsvPreview sheet={sheets[0]} dialect={dialect} />
    ) : (
      <WorkbookPreview sheets={sheets} />
    );
  }

  return {
    rounds,
    choices: writer.holdsSeveralSheets ? null : (
      <Card role="radiogroup" aria-label={t('exporting.what')}>
        {EXPORT_KINDS.map((offered) => (
          <ChoiceRow
            key={offered}
            role="radio"
            title={t(`exporting.kinds.${offered}`)}
            note={t(`exporting.kindNotes.${offered}`)}
            isChosen={offered === kind}
            onPress={() => setKind(offered)}
          />
        ))}
      </Card>
    ),
    switches: writer.isText ? (
      <SwitchRow
        label={t('exporting.semicolons')}
        note={t('exporting.semicolonsNote')}
        value={dialect === 'semicolon'}
        onChange={(isOn) => setDialect(isOn ? 'semicolon' : 'comma')}
      />
    ) : null,
    preview: renderPreview(),
    actions: (
      <SheetActions
        fileTitle={t(`exporting.fileTitles.${kind}`, { className })}
        writer={writer}
        sheets={hasColumns ? sheets : undefined}
        dialect={dialect}
      />
    ),
  };
}
