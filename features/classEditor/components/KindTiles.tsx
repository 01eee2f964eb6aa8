import { PLAIN, type ValueKind } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { CONTACT_KINDS, likeliestContact, type PropertyContext } from '../chooseKind';
import { KINDS } from '../kinds';
import { Tile } from './Tile';

/** The three kinds of contact share one. */
type TileName = Exclude<ValueKind, (typeof CONTACT_KINDS)[number]> | 'contact';

const SECTIONS = [
  { name: 'basic', columns: 2, tiles: ['string', 'integer', 'double', 'date'] },
  { name: 'data', columns: 3, tiles: ['text', 'picture', 'movie'] },
  {
    name: 'formatted',
    columns: 2,
    tiles: [
      'money',
      'yesNo',
      'choice',
      'tags',
      'rating',
      'unit',
      'duration',
      'percent',
      'link',
      'contact',
      'count',
    ],
  },
] as const;

function tileOf(kind: ValueKind): TileName {
  return CONTACT_KINDS.some((contact) => contact === kind) ? 'contact' : (kind as TileName);
}

/** A tile's texts, with its example written as this device would. */
function useTileTexts({ currencies: [currency = 'USD'] }: PropertyContext) {
  const { value } = useFormatter();
  const { t } = useTranslation();
  const examples = {
    decimal: value(PLAIN.double, 12.5),
    amount: value({ type: 'double', format: { kind: 'money', currency } }, 20),
    measure: value({ type: 'double', format: { kind: 'unit', unit: 'kg' } }, 78.2),
    share: value({ type: 'double', format: { kind: 'percent' } }, 0.15),
  };
  return (tile: TileName) => ({
    title: t(`classEditor.kinds.${tile}.title`),
    note: t(`classEditor.kinds.${tile}.note`, examples),
  });
}

interface Props {
  kind: ValueKind;
  context: PropertyContext;
  /** For a calculated property. */
  onlyBasic: boolean;
  onChoose(kind: ValueKind): void;
}

export function KindTiles({ kind, context, onlyBasic, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const textsOf = useTileTexts(context);

  function choose(tile: TileName): void {
    if (tile === tileOf(kind)) onChoose(kind);
    else onChoose(tile === 'contact' ? likeliestContact(context) : tile);
  }

  return SECTIONS.filter(({ name }) => !onlyBasic || name !== 'data').map(({ name, columns, tiles }) => (
    <View key={name} style={styles.section}>
      <SectionTitle title={t(`classEditor.sections.${name}`)} />
      <View role="radiogroup" aria-label={t(`classEditor.sections.${name}`)} style={styles.tiles}>
        {tiles.map((tile) => (
          <Tile
            key={tile}
            role="radio"
            {...textsOf(tile)}
            icon={KINDS[tile === 'contact' ? 'phone' : tile].icon}
            columns={columns}
            isChosen={tile === tileOf(kind)}
            onPress={() => choose(tile)}
          />
        ))}
      </View>
    </View>
  ));
}

/** The tiles folded away, so that the chosen kind's settings are in sight. */
export function ChosenKind({ kind, onPress }: { kind: ValueKind; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tile
      isChosen
      icon={KINDS[kind].icon}
      title={t(`classEditor.kinds.${tileOf(kind)}.title`)}
      onPress={onPress}
    >
      <Text variant="label" tone="onPrimaryTint">
        {t('classEditor.changeKind')}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
