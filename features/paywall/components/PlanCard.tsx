import { OBJECT_CAPS, type PaidTier } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, SelectionMark, Text, Touchable } from '../../../components/ui';
import { usePlan } from '../../../context/subscription';
import { themedStyles } from '../../../hooks/themedStyles';
import { useIsCramped } from '../../../hooks/useIsCramped';
import type { PlanOffer } from '../../../services/billing/billing';
import { cardSurface } from '../../../theme';

interface Props {
  tier: PaidTier;
  /** Without one, the plan is shown but cannot be chosen. */
  offer: PlanOffer | undefined;
  isChosen: boolean;
  onChoose(): void;
}

export function PlanCard({ tier, offer, isChosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tier: ownTier, isActive, used } = usePlan();
  const isCramped = useIsCramped();
  const name = (
    <View style={[styles.name, isCramped && styles.ownLine]}>
      <Text variant="headline">{t('common.objectCount', { count: OBJECT_CAPS[tier] })}</Text>
      {isActive && tier === ownTier ? (
        <Text variant="label" tone="success">
          {t('paywall.current')}
        </Text>
      ) : null}
      {used > OBJECT_CAPS[tier] ? (
        <Text variant="caption" tone="muted">
          {t('paywall.tooSmall', { used })}
        </Text>
      ) : null}
    </View>
  );
  if (!offer)
    return (
      <View style={styles.card}>
        <Icon name="layers-outline" size={22} tone="primary" />
        {name}
      </View>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onChoose}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <SelectionMark kind="radio" isSelected={isChosen} />
      <View style={styles.terms}>
        {name}
        <Text variant="section">
          {offer.price}{' '}
          <Text variant="caption" tone="muted">
            {t(`paywall.period.${offer.period}`)}
          </Text>
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...cardSurface(palette),
    minHeight: 58,
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  chosen: { borderColor: palette.primary, borderWidth: 2, padding: 13 },
  terms: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  name: { flexGrow: 1, flexBasis: 110 },
  ownLine: { flexBasis: '100%' },
}));
