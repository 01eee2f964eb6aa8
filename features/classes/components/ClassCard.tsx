import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassBadge } from '../../../components/ClassBadge';
import { IconButton, memoWithHandlers, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useIsCramped } from '../../../hooks/useIsCramped';
import type { ClassData } from '../../../services/store/snapshot';
import { cardSurface, CORNERS, SIZES } from '../../../theme';
import { AnswerFigure, openPinning, spokenAnswer, type ShownAnswer } from '../../answers';
import { LiveMark } from '../../feed';
import { useAdding } from '../../objectEditor';

interface Props {
  dataClass: ClassData;
  answer: ShownAnswer | undefined;
  onMenu(): void;
}

/** Its buttons are siblings, since a screen reader does not find a button inside another. */
export const ClassCard = memoWithHandlers(function ClassCard({
  dataClass,
  answer,
  onMenu,
}: Props): ReactNode {
  const styles = useStyles();
  const add = useAdding();
  const isCramped = useIsCramped();
  const { t } = useTranslation();
  const { id, name, icon, color } = dataClass;
  const objects = t('common.objectCount', { count: dataClass.objects.length });

  function openAnswer(): void {
    if (answer?.caption.isObstacle) openPinning(id);
    else router.navigate(`/class/${id}?view=${dataClass.answer?.viewIndex}`);
  }

  return (
    <View testID="class-card" style={styles.card}>
      <View style={styles.top}>
        <Touchable
          aria-label={`${name}, ${objects}`}
          onPress={() => router.navigate(`/class/${id}`)}
          onLongPress={onMenu}
          style={[styles.heading, answer && styles.aboveAnswer]}
        >
          {isCramped ? null : <ClassBadge icon={icon} color={color} size={36} />}
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {objects}
            </Text>
            <LiveMark feed={dataClass.feed} />
          </View>
        </Touchable>
        <View style={styles.buttons}>
          <IconButton icon="add" label={t('classes.addTo', { name })} onPress={() => add(id)} />
          <IconButton
            isBare
            icon="ellipsis-vertical"
            tone="muted"
            label={t('classes.actionsFor', { name })}
            onPress={onMenu}
          />
        </View>
      </View>
      {answer ? (
        <Touchable
          aria-label={spokenAnswer(answer, t)}
          onPress={openAnswer}
          onLongPress={onMenu}
          style={styles.answer}
        >
          <AnswerFigure answer={answer} color={color} />
        </Touchable>
      ) : null}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  card: cardSurface(palette),
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    paddingRight: 6,
    borderRadius: CORNERS.card,
    minHeight: SIZES.target,
  },
  aboveAnswer: { paddingBottom: 4 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  name: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', paddingTop: 10 },
  answer: {
    minHeight: SIZES.target,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingTop: 2,
    paddingBottom: 12,
    borderRadius: CORNERS.card,
  },
}));
