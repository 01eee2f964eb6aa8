import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeObject } from '../../hooks/useDescribeObject';
import { asList, type LinkDoubts, type RepeatedTitle } from '../../services/importing';
import { shortened } from '../../services/views';
import { Button, Card, Notice, Select, SwitchRow } from '../ui';
import type { ImportSession } from './useImportSession';

const TITLES_AT_FIRST = 3;
const MOST_CANDIDATES = 50;

interface Props {
  doubts: LinkDoubts;
  session: ImportSession;
}

function TargetChoice({
  doubts: { column, linked },
  session,
  repeat,
}: Props & { repeat: RepeatedTitle }): ReactNode {
  const { t } = useTranslation();
  const describeObject = useDescribeObject();
  const { text, candidates, chosenId } = repeat;
  const choices = candidates.slice(0, MOST_CANDIDATES).map((candidate, index) => {
    const { title, note } = describeObject(linked.properties, candidate);
    return { value: candidate.id, label: note ? `${title} · ${note}` : `${title} (${index + 1})` };
  });

  function choose(id: string | undefined): void {
    const earlier = session.choices.columns.get(column.source.key)?.targetIds ?? [];
    const others = earlier.filter((other) => !choices.some(({ value }) => value === other));
    session.chooseForColumn(column.source, { targetIds: others.concat(id ?? []) });
  }

  return (
    <Select
      label={t('importing.links.which', { text: shortened(text) })}
      choices={[...choices, { value: undefined, label: t('importing.links.leaveBlank') }]}
      value={chosenId}
      onChange={choose}
    />
  );
}

/** For one link's column: which object a repeated title means, and whether missing ones are made. */
export function LinkQuestions(props: Props): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(TITLES_AT_FIRST);
  const { column, linked, repeats, missing, addsMissing } = props.doubts;
  const names = { name: column.property.name, className: linked.name };
  return (
    <>
      {repeats.length > 0 ? (
        <Notice
          kind="warning"
          icon="help-circle-outline"
          title={t('importing.links.repeats', { ...names, count: repeats.length })}
        >
          {repeats.slice(0, limit).map((repeat) => (
            <TargetChoice key={repeat.text} {...props} repeat={repeat} />
          ))}
          {repeats.length > limit ? (
            <Button
              look="plain"
              label={t('importing.preview.showMore')}
              onPress={() => setLimit(limit * 2)}
            />
          ) : null}
        </Notice>
      ) : null}
      {missing.length > 0 ? (
        <Card>
          <SwitchRow
            label={t('importing.links.addMissing', { ...names, count: missing.length })}
            note={t('importing.links.missing', {
              ...names,
              ...asList(missing.map(({ text }) => shortened(text))),
            })}
            value={addsMissing}
            onChange={(adds) => props.session.chooseForColumn(column.source, { addsMissing: adds })}
          />
        </Card>
      ) : null}
    </>
  );
}
