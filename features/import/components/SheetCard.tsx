import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ColumnQuestions, Notices, type ImportSession } from '../../../components/importing';
import { Notice } from '../../../components/ui';
import { asList, describeMessage } from '../../../services/importing';
import type { Ledger } from '../ledger';
import type { SheetImport } from '../sheetImports';
import { ReadOnlyLedger } from './LedgerCard';

interface Props {
  sheet: SheetImport;
  /** Undefined while the sheet is not ticked. */
  ledger: Ledger | undefined;
  room: number;
  onToggle(): void;
  onAnswer: ImportSession['chooseForColumn'];
}

export function SheetCard({ sheet, ledger, room, onToggle, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, isHidden, review, problem } = sheet;
  if (!review) return <Notice kind="error" title={name} message={describeMessage(problem, t)} />;
  const { reading } = review;
  const note = [
    isHidden && t('importing.options.hiddenSheet'),
    !ledger && t('importing.source.rows', { count: reading.rowCount }),
    asList(reading.columns.map(({ property }) => property.name)).list,
  ];
  return (
    <>
      <ChoiceRow
        role="checkbox"
        title={name}
        note={note.filter(Boolean).join(' · ')}
        numberOfLines={2}
        isChosen={ledger !== undefined}
        onPress={onToggle}
      />
      {ledger ? (
        <>
          <ReadOnlyLedger review={review} ledger={ledger} room={room} />
          <Notices reading={reading} kind="warning" />
          <ColumnQuestions questions={reading.questions} onAnswer={onAnswer} />
        </>
      ) : null}
    </>
  );
}
