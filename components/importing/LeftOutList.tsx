import { sumOf } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMessage, type SourceTable } from '../../services/importing';
import { Button, IconButton, ListRow } from '../ui';
import { Disclosure } from './Disclosure';
import type { ImportSession } from './useImportSession';

const PAGE = 25;

/** The lines that were not taken for data, each with a way to take it back in. */
export function LeftOutList({
  session,
  table: { leftOut, keptLines: kept = [] },
}: {
  session: ImportSession;
  table: SourceTable;
}): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  const count = sumOf(leftOut, ({ line, lastLine }) => lastLine - line + 1);
  if (count + kept.length === 0) return null;

  // Empty lines go last, or a double-spaced file would bury its total under them.
  const listed = [...leftOut.filter(({ text }) => text), ...leftOut.filter(({ text }) => !text)].slice(
    0,
    limit,
  );
  return (
    <Disclosure icon="cut-outline" title={t('importing.preview.leftOut', { count })}>
      {kept.map((line) => (
        <ListRow
          key={line}
          title={t('importing.preview.line', { line })}
          note={t('importing.preview.takenBack')}
          trailing={
            <IconButton
              icon="remove"
              label={t('importing.preview.leaveOut', { line })}
              onPress={() => session.keepLine(line, false)}
            />
          }
        />
      ))}
      {listed.map(({ reason, line, lastLine, text }) => (
        <ListRow
          key={line}
          title={text || t('importing.preview.emptyLine')}
          note={describeMessage({ code: reason, line, lastLine, count: lastLine - line + 1 }, t)}
          trailing={
            <IconButton
              icon="add"
              label={t('importing.preview.takeBack', { line })}
              onPress={() => session.keepLine(line, true)}
            />
          }
        />
      ))}
      {leftOut.length > limit ? (
        <Button look="plain" label={t('importing.preview.showMore')} onPress={() => setLimit(limit * 2)} />
      ) : null}
    </Disclosure>
  );
}
