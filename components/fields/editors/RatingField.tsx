import { rulesOf } from '@rowlark/core';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNERS, SIZES } from '../../../theme';
import { Touchable } from '../../ui';
import { Star } from '../cells/StarsCell';
import type { EditorProps } from '../props';
import { useDrafts } from '../useDrafts';
import { ChosenField } from './ChosenField';

/** Ten stars that a thumb can hit are wider than a phone, so they wrap in fives. */
const STARS_IN_RUN = 5;

/** A tap on the chosen star clears the rating. */
export function RatingField({ property, onChosen, field }: EditorProps): ReactNode {
  const drafts = useDrafts();
  const { t } = useTranslation();
  const { max = STARS_IN_RUN } = rulesOf(property);
  const rating = Number(drafts.read(property, field.value) ?? 0);

  function choose(stars: number): void {
    field.onChange(stars === rating ? '' : drafts.write(property, stars));
    if (stars !== rating) onChosen?.();
  }

  return (
    <ChosenField field={field}>
      <View role="radiogroup" aria-label={field.label} style={styles.stars}>
        {range(1, max, STARS_IN_RUN).map((first) => (
          <View key={first} style={styles.run}>
            {range(first, first + STARS_IN_RUN).map((stars) => (
              <Touchable
                key={stars}
                role="radio"
                aria-checked={stars === rating}
                aria-label={t('fields.stars', { count: stars })}
                onPress={() => choose(stars)}
                style={styles.star}
              >
                <Star isLit={stars <= rating} size={28} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </ChosenField>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -4, marginLeft: -8 },
  run: { flexDirection: 'row' },
  star: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
});
