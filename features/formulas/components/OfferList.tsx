import { isMistake } from '@rowlark/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Button, SectionTitle, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCramped } from '../../../hooks/useIsCramped';
import {
  formulaOf,
  offerTexts,
  resultTypeOf,
  type Fillers,
  type Offer,
  type Workbench,
} from '../../../services/formulas';
import { latestResult } from '../previewModel';
import { RuledCard } from './RuledCard';
import { Sentence } from './Sentence';

const SHOWN_AT_FIRST = 3;

interface Props {
  workbench: Workbench;
  offers: readonly Offer[];
  chosen: Offer | undefined;
  fillers: Fillers;
  onChoose(offer: Offer, changed?: Offer): void;
}

const OfferResult = memo(function OfferResult({
  workbench,
  offer,
}: {
  workbench: Workbench;
  offer: Offer;
}): ReactNode {
  const formatter = useFormatter();
  const trial = workbench.tryOut(formulaOf(offer), resultTypeOf(offer));
  return (
    <Text variant="caption" tone="muted" isNumeric numberOfLines={1} style={styles.result}>
      {isMistake(trial) ? '' : latestResult(trial, workbench.dataClass, formatter)}
    </Text>
  );
});

export function OfferList({ workbench, offers, chosen, fillers, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [showsAll, setShowsAll] = useState(offers.length <= SHOWN_AT_FIRST + 1);
  if (offers.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('formulas.suggested')} />
      <RuledCard role="radiogroup" aria-label={t('formulas.suggested')}>
        {offers.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((offer, at) => (
          <View key={at}>
            <ChoiceRow
              role="radio"
              {...offerTexts(offer, t)}
              isChosen={offer === chosen}
              trailing={isCramped ? null : <OfferResult workbench={workbench} offer={offer} />}
              onPress={() => onChoose(offer)}
              style={styles.row}
            />
            {offer === chosen ? (
              <Sentence offer={offer} fillers={fillers} onChange={(changed) => onChoose(offer, changed)} />
            ) : null}
          </View>
        ))}
        {showsAll ? null : (
          <Button look="plain" label={t('formulas.more')} onPress={() => setShowsAll(true)} />
        )}
      </RuledCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 8 },
  result: { maxWidth: '40%', textAlign: 'right' },
});
