import { SEPARATORS, type TableLayout } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chosenSheetOf, describeSeparator, ENCODINGS, type SourceTable } from '../../services/importing';
import { PillTabs, Select, TextField } from '../ui';
import { Disclosure } from './Disclosure';
import type { ImportSession } from './useImportSession';

interface Props {
  session: ImportSession;
}

export function FormatChoice({ session }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <PillTabs<TableLayout['format']>
      label={t('importing.options.format')}
      choices={([undefined, 'csv', 'json'] as const).map((value) => ({
        value,
        label: t(`importing.options.${value ?? 'auto'}`),
      }))}
      value={session.choices.layout.format}
      onChange={(format) => session.chooseLayout({ format })}
    />
  );
}

export function EncodingChoice({ session: { choices, problem, reading, chooseLayout } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Select<string | undefined>
      label={t('importing.options.encoding')}
      placeholder={t('importing.options.chooseEncoding')}
      choices={ENCODINGS.map((value) => ({ value, label: t(`importing.options.encodings.${value}`) }))}
      value={
        choices.layout.encoding ??
        reading?.table.layout.encoding ??
        (problem?.code === 'needsEncoding' ? undefined : 'utf-8')
      }
      onChange={(encoding) => chooseLayout({ encoding })}
    />
  );
}

export function SheetChoice({ session, table }: Props & { table: SourceTable }): ReactNode {
  const { t } = useTranslation();
  const { sheets = [] } = table;
  if (sheets.length < 2) return null;
  return (
    <Select
      label={t('importing.options.sheet')}
      hint={t('importing.options.sheetHint', { count: sheets.length })}
      choices={sheets.map(({ name, isHidden }) => ({
        value: name,
        label: name,
        note: isHidden ? t('importing.options.hiddenSheet') : undefined,
      }))}
      value={session.choices.layout.sheet ?? chosenSheetOf(table)}
      onChange={session.chooseSheet}
    />
  );
}

export function TableChoice({
  session,
  table: { tables, sheets },
}: Props & { table: SourceTable }): ReactNode {
  const { t } = useTranslation();
  if (tables.length === 0) return null;
  return (
    <Select
      label={t('importing.options.table')}
      hint={t('importing.options.tableHint', { count: tables.length })}
      choices={tables.map((table) => ({
        value: table,
        label: table.name || t(sheets ? 'importing.options.wholeSheet' : 'importing.options.wholeDocument'),
        note: t('importing.source.rows', { count: table.rowCount }),
      }))}
      value={tables.find(({ isChosen }) => isChosen)}
      onChange={(table) => session.chooseLayout({ ...table?.layout, keptLines: undefined })}
    />
  );
}

function SeparatorChoice({ session: { reading, choices, chooseLayout } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Select
      label={t('importing.options.separator')}
      placeholder={t('importing.options.auto')}
      choices={SEPARATORS.map((value) => ({ value, label: describeSeparator(value, t) }))}
      value={choices.layout.separator ?? reading?.table.layout.separator}
      onChange={(separator) => chooseLayout({ separator })}
    />
  );
}

function HeaderLineField({ session: { reading, chooseLayout } }: Props): ReactNode {
  const { t } = useTranslation();
  const [typedLine, setTypedLine] = useState<string>();

  function typeLine(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTypedLine(digits);
    chooseLayout({ headerLine: digits === '' ? undefined : Number(digits) });
  }

  return (
    <TextField
      label={t('importing.options.headerLine')}
      hint={t('importing.options.headerLineHint')}
      inputMode="numeric"
      maxLength={7}
      value={typedLine ?? String(reading?.table.layout.headerLine ?? '')}
      onChangeText={typeLine}
      onBlur={() => setTypedLine(undefined)}
    />
  );
}

/** What is rarely needed, because the reader works it out. */
export function ReadingOptions({ session, offersEncoding }: Props & { offersEncoding: boolean }): ReactNode {
  const { t } = useTranslation();
  const table = session.reading?.table;
  const isCsv = table?.format === 'csv' || session.problem?.code === 'unclosedQuote';
  const hasLines = isCsv || table?.layout.headerLine !== undefined;
  if (!hasLines && !offersEncoding) return null;
  return (
    <Disclosure icon="options-outline" title={t('importing.options.title')}>
      {offersEncoding ? <EncodingChoice session={session} /> : null}
      {isCsv ? <SeparatorChoice session={session} /> : null}
      {hasLines ? <HeaderLineField session={session} /> : null}
    </Disclosure>
  );
}
