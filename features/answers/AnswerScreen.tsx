import type { Answer, ViewSetting } from '@rowlark/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen, TopBar, withRouteClass } from '../../components/layout';
import { Button, Card, PillTabs, SwitchRow, Text } from '../../components/ui';
import { useSave } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import { goBack } from '../../hooks/goBack';
import type { ClassData } from '../../services/store/snapshot';
import { filtersIn, viewLabel, viewsOf } from '../../services/views';
import { SIZES } from '../../theme';
import { answerOf, draftFor, type AnswerDraft } from './answerDraft';
import { AnswerFigure } from './components/AnswerFigure';
import { SubjectChoice } from './components/SubjectChoice';
import { TimeChoice } from './components/TimeChoice';
import { useAnswers } from './useAnswers';

function Pinning({ dataClass }: { dataClass: ClassData }): ReactNode {
  const { id, name, color, properties, answer: pinned } = dataClass;
  const params = useLocalSearchParams<{ view?: string }>();
  const save = useSave();
  const { t } = useTranslation();
  const views = useMemo(() => viewsOf(dataClass), [dataClass]);
  const viewAt = (index: number): ViewSetting => (views[index] ?? views[0]) as ViewSetting;
  const startAt = (index: number): AnswerDraft => draftFor(viewAt(index), properties, pinned);
  const [draft, setDraft] = useState(() => startAt(Number(params.view ?? pinned?.viewIndex)));
  const change = (part: Partial<AnswerDraft>): void => setDraft({ ...draft, ...part });
  const view = viewAt(draft.viewIndex);
  const withDraft = useMemo(
    () => ({ ...dataClass, answer: answerOf(draft, view, dataClass.properties) }),
    [dataClass, draft, view],
  );
  const answerFor = useAnswers(useMemo(() => [withDraft], [withDraft]));
  const preview = answerFor(withDraft);

  const { mutate: pin, isPending } = useSoleMutation({
    async mutationFn(answer: Answer | null) {
      const undoMessage = t(answer ? 'answers.pinned' : 'answers.unpinned', { name });
      if (await save({ classes: [{ id, answer }] }, { undoMessage, closesScreen: true })) goBack();
    },
  });

  return (
    <Screen
      header={
        <TopBar exit="close" title={t('answers.pin')} subtitle={name}>
          <Card testID="answer-preview" style={styles.preview}>
            {preview && <AnswerFigure answer={preview} color={color} />}
          </Card>
        </TopBar>
      }
      footer={
        <ButtonRow>
          {pinned ? (
            <Button look="tonal" label={t('answers.unpin')} disabled={isPending} onPress={() => pin(null)} />
          ) : null}
          <Button label={t('answers.save')} disabled={isPending} onPress={() => pin(withDraft.answer)} />
        </ButtonRow>
      }
    >
      <Text variant="caption" tone="secondary">
        {t('answers.intro')}
      </Text>
      <PillTabs
        label={t('answers.view')}
        choices={views.map((one) => ({ value: one.index, label: viewLabel(one, t) }))}
        value={draft.viewIndex}
        onChange={(index) => setDraft(startAt(index))}
      />
      <SubjectChoice key={view.index} view={view} properties={properties} subject={draft} onChange={change} />
      <TimeChoice properties={properties} draft={draft} onChange={change} />
      {view.name.trim() && filtersIn(view).length > 0 ? (
        <Card>
          <SwitchRow
            label={t('answers.usesName', { name: view.name })}
            note={t('answers.usesNameHint')}
            value={draft.usesName}
            onChange={(usesName) => change({ usesName })}
          />
        </Card>
      ) : null}
    </Screen>
  );
}

export const AnswerScreen = withRouteClass(Pinning);

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: SIZES.readableWidth - 2 * SIZES.margin, alignSelf: 'center' },
});
