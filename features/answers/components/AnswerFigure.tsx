import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { useAccent } from '../../../hooks/useAccent';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { TEXT_GROWTH } from '../../../theme';
import type { ShownAnswer } from '../useAnswers';
import { Trend } from './Trend';

/** More than this need smaller type on a narrow phone. */
const LARGE_CHARACTERS = 12;

export function spokenAnswer({ caption, outcome }: ShownAnswer, t: TFunction): string {
  if (!outcome) return caption.text;
  return t('answers.spoken', { figure: outcome.text ?? t('answers.noValue'), caption: caption.text });
}

/** It has its full height before the figure comes, so that nothing moves then. `color` is the class's. */
export function AnswerFigure({ answer, color }: { answer: ShownAnswer; color: string }): ReactNode {
  const accent = useAccent();
  const isCramped = useIsCramped();
  const { t } = useTranslation();
  const { caption, outcome } = answer;
  const figure = outcome ? (outcome.text ?? t('answers.blank')) : t('answers.pending');
  if (caption.isObstacle)
    return (
      <Text variant="caption" tone="warning">
        {caption.text}
      </Text>
    );
  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <Text
          variant="title"
          tone={outcome?.text === undefined ? 'muted' : outcome.isNegativeAmount ? 'error' : 'text'}
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TEXT_GROWTH.button}
          style={[
            styles.figure,
            figure.length > LARGE_CHARACTERS && styles.long,
            outcome?.color ? { color: accent(outcome.color) } : null,
          ]}
        >
          {figure}
        </Text>
        <Text variant="caption" tone="muted">
          {caption.text}
        </Text>
      </View>
      {isCramped ? null : <Trend outcome={outcome} color={accent(color)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  texts: { flex: 1 },
  long: { fontSize: 18 },
  figure: { fontSize: 24, lineHeight: 30 },
});
