import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Select, Text } from '../../../components/ui';
import { RECIPES, type Filler, type Fillers, type Offer, type PlaceName } from '../../../services/formulas';

interface Props {
  offer: Offer;
  fillers: Fillers;
  onChange(offer: Offer): void;
}

/** An offer in words, with a picker in each of its places. */
export function Sentence({ offer: { name, picked }, fillers, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function pickerFor(place: PlaceName): ReactNode {
    const listed: Filler[] = fillers[RECIPES[name].places[place]];
    return (
      <Select
        look="word"
        hidesLabel
        label={t(`formulas.places.${place}`)}
        choices={listed.map((filler) => ({ value: filler, label: filler.label }))}
        value={listed.find(({ text }) => text === picked[place].text) ?? picked[place]}
        placeholder={picked[place].label}
        onChange={(filler) => onChange({ name, picked: { ...picked, [place]: filler } })}
        style={styles.picker}
      />
    );
  }

  // Words stay on one line with the picker that they lead to.
  const phrases = t(`formulas.recipes.${name}.sentence`).split(']').filter(Boolean);
  return (
    <View style={styles.sentence}>
      {phrases.map((phrase) => {
        const [words, place] = phrase.split('[').map((piece) => piece.trim());
        return (
          <View key={phrase} style={styles.phrase}>
            {words ? (
              <Text tone="secondary" style={styles.words}>
                {words}
              </Text>
            ) : null}
            {place ? pickerFor(place as PlaceName) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 12 },
  phrase: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 6,
  },
  words: { flexShrink: 1 },
  picker: { maxWidth: '100%' },
});
