import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMessage, findImportProblem } from '../../services/importing';
import { Notice } from '../ui';
import { ColumnMapping } from './ColumnMapping';
import { ColumnQuestions } from './ColumnQuestions';
import { LeftOutList } from './LeftOutList';
import { LinkQuestions } from './LinkQuestions';
import { Notices } from './Notices';
import { PreviewTable } from './PreviewTable';
import { EncodingChoice, FormatChoice, ReadingOptions, SheetChoice, TableChoice } from './ReadingOptions';
import { RetypeCard } from './RetypeCard';
import { SourceCard } from './SourceCard';
import type { ImportSession } from './useImportSession';
import { WarningList } from './WarningList';

interface Props {
  session: ImportSession;
  /** Of the file. */
  name?: string;
  /** For a screen that has its own choice between CSV and JSON. */
  hidesFormat?: boolean;
  /** For a screen that lists the warnings, and the lines and columns left out, itself. */
  hidesLists?: boolean;
  /** What else can be done with a workbook's sheets. */
  belowSheet?: ReactNode;
  onRemove?(): void;
}

/** What the reader made of a source, and every choice that changes it. Children go above the columns. */
export function ImportPreview({
  session,
  name,
  hidesFormat,
  hidesLists,
  belowSheet,
  onRemove,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { reading, choices } = session;
  const problem = session.problem ?? (reading && findImportProblem(reading));
  const needsEncoding = problem?.code === 'needsEncoding';
  // It stays in sight once it has been chosen, since the first guess is often wrong.
  const showsEncoding =
    needsEncoding || (choices.layout.encoding ?? reading?.table.layout.encoding) !== undefined;

  return (
    <>
      <SourceCard session={session} name={name} onRemove={onRemove} />
      {hidesFormat || !session.isText ? null : <FormatChoice session={session} />}
      {reading ? <SheetChoice session={session} table={reading.table} /> : null}
      {reading ? belowSheet : null}
      {problem ? (
        <Notice kind={needsEncoding || reading ? 'warning' : 'error'} message={describeMessage(problem, t)} />
      ) : null}
      {showsEncoding ? <EncodingChoice session={session} /> : null}
      {reading ? (
        <>
          <TableChoice session={session} table={reading.table} />
          <Notices reading={reading} kind="warning" />
          <ColumnQuestions questions={reading.questions} onAnswer={session.chooseForColumn} />
          {reading.linkDoubts.map((doubts) => (
            <LinkQuestions key={doubts.column.source.key} doubts={doubts} session={session} />
          ))}
          {reading.retypes.map((offer) => (
            <RetypeCard key={offer.property.id} offer={offer} onAnswer={session.chooseForColumn} />
          ))}
          {children}
          {reading.table.columns.length > 0 ? <ColumnMapping session={session} reading={reading} /> : null}
          <Notices reading={reading} kind="info" except={hidesLists ? 'unmatchedColumns' : undefined} />
          {problem ? null : <PreviewTable reading={reading} />}
          {hidesLists ? null : <WarningList reading={reading} />}
          {hidesLists ? null : <LeftOutList session={session} table={reading.table} />}
        </>
      ) : null}
      <ReadingOptions
        session={session}
        offersEncoding={session.isFile && session.isText && !showsEncoding && reading !== undefined}
      />
    </>
  );
}
