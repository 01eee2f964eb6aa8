import { isBasic, type ViewSetting } from '@rowlark/core';
import { router, useRoute } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { HeldChangesOption } from '../../components/HeldChangesOption';
import { Screen, TopBar, withRouteClass } from '../../components/layout';
import { Card, ListRow, Meter, Notice, SwitchRow } from '../../components/ui';
import { UpdateNotice } from '../../components/UpdateNotice';
import { useFileContent } from '../../context/heldChanges';
import { useDialect } from '../../hooks/useDialect';
import { describeNewerParts } from '../../services/describeRecords';
import type { Sheet } from '../../services/exporting';
import type { ClassData } from '../../services/store/snapshot';
import { viewLabel, viewsOf, withoutFilters } from '../../services/views';
import { CsvPreview } from './components/CsvPreview';
import { ExportActions } from './components/ExportActions';
import { EXPORT_KINDS, type ExportKind } from './exportModel';
import { usePreparedExport } from './usePreparedExport';

const NO_SHEET: Sheet = { columns: [], items: [] };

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
  const [kind, setKind] = useState<ExportKind>('objects');
  const [isEverything, setEverything] = useState(false);
  const [dialect, setDialect] = useDialect();
  const content = useFileContent(shown.id);

  const dataClass = content.classes.find((each) => each.id === shown.id) ?? shown;
  const { id, name: className, properties, objects } = dataClass;
  const views = useMemo(() => viewsOf(dataClass), [dataClass]);
  const stored = (views[Number(viewIndex)] ?? views[0]) as ViewSetting;
  const view = useMemo(() => (unfiltered === '1' ? withoutFilters(stored) : stored), [stored, unfiltered]);
  const query = { properties, objects, view, search, searchesAllProperties: searchAll === '1' };
  const { prepared, progress } = usePreparedExport(query, { kind, isEverything });

  return (
    <Screen
      header={
        <TopBar
          title={t('exporting.title')}
          subtitle={t('exporting.subtitle', { className, view: viewLabel(view, t) })}
          parent={`/class/${id}`}
        />
      }
      footer={
        <ExportActions
          fileTitle={t(`exporting.fileTitles.${kind}`, { className })}
          sheet={prepared?.sheet ?? NO_SHEET}
          dialect={dialect}
        />
      }
    >
      <UpdateNotice message={describeNewerParts(dataClass, t, view.index)} />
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
      <Card>
        <SwitchRow
          label={t(`exporting.everything.${kind}`)}
          note={t(`exporting.everythingNotes.${kind}`)}
          value={isEverything}
          onChange={setEverything}
        />
        <SwitchRow
          label={t('exporting.semicolons')}
          note={t('exporting.semicolonsNote')}
          value={dialect === 'semicolon'}
          onChange={(isOn) => setDialect(isOn ? 'semicolon' : 'comma')}
        />
      </Card>
      <HeldChangesOption content={content} />
      {!prepared ? (
        <Meter label={t('exporting.preparing')} fraction={progress} />
      ) : prepared.sheet.columns.length > 0 ? (
        <CsvPreview {...prepared} dialect={dialect} />
      ) : (
        <Notice
          kind="warning"
          title={t('exporting.nothingBasic.title')}
          message={t('exporting.nothingBasic.message')}
        />
      )}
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
