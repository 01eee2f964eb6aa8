import { sumOf, toggled } from '@rowlark/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceCard } from '../../../components/importing';
import { Screen } from '../../../components/layout';
import { PlanNeededNotice } from '../../../components/PlanNeededNotice';
import { Button, Notice, Spinner, Text } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useLocale } from '../../../context/locale';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNotation } from '../../../hooks/useNotation';
import { useSteps } from '../../../hooks/useSteps';
import {
  asList,
  holdsTable,
  NO_CHOICES,
  withChoice,
  type ColumnChoice,
  type SheetChoice,
} from '../../../services/importing';
import { afterSave, ledgerOf } from '../importChange';
import { createSheetsReader, recordsOfSheets, type SheetAnswers, type SheetImport } from '../sheetImports';
import type { Importer } from '../useImporter';
import { SheetCard } from './SheetCard';
import type { ChosenSource } from './SourceStep';

interface Props {
  header: ReactNode;
  source: ChosenSource;
  sheets: readonly SheetChoice[];
  importer: Importer;
  onOneSheet(): void;
  onCancel(): void;
}

function isTickedAtFirst({ isHidden, review }: SheetImport): boolean {
  return !isHidden && review !== undefined && holdsTable(review.reading.table);
}

/** Makes a class of each sheet of a workbook, in one save. */
export function SheetsStep({ header, source, sheets, importer, onOneSheet, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const notation = useNotation();
  const locale = useLocale();
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const [answers, setAnswers] = useState<SheetAnswers>(new Map());
  const [switched, setSwitched] = useState<ReadonlySet<string>>(new Set());
  useLeaveGuard(answers.size > 0);

  const read = useMemo(() => createSheetsReader(source.content, sheets), [source, sheets]);
  const start = useMemo(
    () => () => read({ notation, locale, t }, answers),
    [read, notation, locale, t, answers],
  );
  const { result: imports, isWorking, progress } = useSteps(start);

  const records = useMemo(() => {
    const ticked = imports?.filter((sheet) => isTickedAtFirst(sheet) !== switched.has(sheet.classId)) ?? [];
    return recordsOfSheets(
      ticked,
      source.fileName,
      classes.map(({ name }) => name),
    );
  }, [imports, switched, source, classes]);
  const room = importer.previewRoom;
  const ledgers = useMemo(
    () => new Map(afterSave(records, room).map((record) => [record.into.id, ledgerOf(record)])),
    [records, room],
  );
  const objectCount = sumOf([...ledgers.values()], ({ toAdd }) => toAdd.length);
  const emptyNames =
    imports?.filter(({ problem }) => problem?.code === 'noRows').map(({ name }) => name) ?? [];

  function answer(sheet: string, key: string, choice: ColumnChoice): void {
    setAnswers(
      new Map(answers).set(sheet, withChoice(answers.get(sheet) ?? NO_CHOICES.columns, key, choice)),
    );
  }

  const footer = imports ? (
    <>
      <PlanNeededNotice />
      <Button
        label={t('importing.sheets.action', {
          count: records.length,
          objects: t('common.objectCount', { count: objectCount }),
        })}
        disabled={(isWorking || records.length === 0) && !importer.isSaving}
        isBusy={importer.isSaving}
        onPress={() => importer.advance(records)}
      />
    </>
  ) : (
    <Button look="tonal" label={t('common.cancel')} onPress={onOneSheet} />
  );

  return (
    <Screen header={header} footer={footer}>
      <SourceCard session={{ reading: undefined, progress }} name={source.fileName} onRemove={onCancel} />
      {imports ? (
        <>
          <Text tone="secondary">{t('importing.sheets.hint')}</Text>
          {imports
            .filter(({ problem }) => problem?.code !== 'noRows')
            .map((sheet) => (
              <SheetCard
                key={sheet.classId}
                sheet={sheet}
                ledger={ledgers.get(sheet.classId)}
                room={room}
                onToggle={() => setSwitched(toggled(switched, [sheet.classId]))}
                onAnswer={({ key }, choice) => answer(sheet.name, key, choice)}
              />
            ))}
          {emptyNames.length > 0 ? (
            <Notice message={t('importing.sheets.withoutRows', asList(emptyNames))} />
          ) : null}
          <Button look="plain" label={t('importing.sheets.onlyOne')} onPress={onOneSheet} />
        </>
      ) : (
        <Spinner message={t('importing.sheets.reading')} />
      )}
    </Screen>
  );
}
