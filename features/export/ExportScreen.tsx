import { isBasic, type ViewSetting } from '@rowlark/core';
import { router, useRoute } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldChangesOption } from '../../components/HeldChangesOption';
import { Screen, TopBar, withRouteClass } from '../../components/layout';
import { Card, ListRow, PillTabs, SwitchRow, Text } from '../../components/ui';
import { UpdateNotice } from '../../components/UpdateNotice';
import { useFileContent } from '../../context/heldChanges';
import { describeNewerParts } from '../../services/i18n/describeRecords';
import { unfiltered as everythingOf, WRITERS } from '../../services/exporting';
import type { ClassData } from '../../services/store/snapshot';
import { viewLabel, viewsOf, withoutFilters } from '../../services/views';
import { EXPORT_FORMATS, mayLeaveOut, type ExportFormat } from './exportModel';
import { useReportExport } from './useReportExport';
import { useSheetExport } from './useSheetExport';

interface ExportParams {
  view?: string;
  search?: string;
  searchAll?: string;
  /** The search was widened to what the view's filters hide. */
  unfiltered?: string;
}

function Export({ dataClass: shown }: { dataClass: ClassData }): ReactNode {
  // These are decoded already, and `useLocalSearchParams` would decode them again.
  const { view: viewIndex, search, searchAll, unfiltered }: ExportParams = useRoute().params ?? {};
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [isEverything, setEverything] = useState(false);
  const content = useFileContent(shown.id);

  const dataClass = content.classes.find((each) => each.id === shown.id) ?? shown;
  const { id, name: className, properties, objects } = dataClass;
  const views = useMemo(() => viewsOf(dataClass), [dataClass]);
  const stored = (views[Number(viewIndex)] ?? views[0]) as ViewSetting;
  const view = useMemo(() => (unfiltered === '1' ? withoutFilters(stored) : stored), [stored, unfiltered]);
  const query = useMemo(() => {
    const asShown = { properties, objects, view, search, searchesAllProperties: searchAll === '1' };
    return isEverything ? everythingOf(asShown) : asShown;
  }, [properties, objects, view, search, searchAll, isEverything]);

  const source = { classId: id, className, query, isEverything };
  const report = useReportExport(source, format === 'pdf');
  const parts = useSheetExport(source, format === 'pdf' ? undefined : WRITERS[format]) ?? report;
  const everything = parts.rounds ? 'rounded' : 'exact';
  const everythingSwitch = mayLeaveOut({ properties, objects, view, search }, parts.rounds) ? (
    <SwitchRow
      label={t(`exporting.everything.${everything}`)}
      note={t(`exporting.everythingNotes.${everything}`)}
      value={isEverything}
      onChange={setEverything}
    />
  ) : null;

  return (
    <Screen
      header={
        <TopBar
          title={t('exporting.title')}
          subtitle={t('exporting.subtitle', { className, view: viewLabel(view, t) })}
          parent={`/class/${id}`}
        />
      }
      footer={parts.actions}
    >
      <UpdateNotice message={describeNewerParts(dataClass, t, view.index)} />
      <PillTabs
        label={t('exporting.format')}
        choices={EXPORT_FORMATS.map((value) => ({ value, label: t(`exporting.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <Text variant="caption" tone="secondary">
        {t(`exporting.formatNotes.${format}`)}
      </Text>
      {parts.choices}
      {everythingSwitch || parts.switches ? (
        <Card>
          {everythingSwitch}
          {parts.switches}
        </Card>
      ) : null}
      <HeldChangesOption content={content} />
      {parts.preview}
      {properties.every(isBasic) ? null : (
        <Card>
          <ListRow
            icon="archive-outline"
            title={t('exporting.backup')}
            note={t('exporting.backupNote')}
            onPress={() => router.push({ pathname: '/backup', params: { classId: id } })}
          />
        </Card>
      )}
    </Screen>
  );
}

export const ExportScreen = withRouteClass(Export);
