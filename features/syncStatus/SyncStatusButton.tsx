import { router } from 'expo-router';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { CORNERS, SIZES, TEXT_GROWTH } from '../../theme';
import { useSyncStatus } from './useSyncStatus';

// Most saves reach the server within this time. Until it has passed, the cloud only loses its tick.
const QUIET_MS = 1_500;
const LARGEST_COUNT = 99;

function useHasLasted(isTrue: boolean, milliseconds: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isTrue) return undefined;
    const timer = setTimeout(() => setHasLasted(true), milliseconds);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isTrue, milliseconds]);
  return isTrue && hasLasted;
}

/** The cloud in a header, which opens Sync. */
export const SyncStatusButton = memo(function SyncStatusButton(): ReactNode {
  const { kind, icon, tone, title, waiting, count } = useSyncStatus();
  const isSlow = useHasLasted(waiting > 0, QUIET_MS);
  const { t } = useTranslation();
  const isSending = kind === 'waiting' && !isSlow;
  const isQuiet = kind === 'saved' || isSending;
  return (
    <Touchable
      aria-label={t('syncStatus.button', { status: title })}
      onPress={() => router.push('/sync')}
      style={styles.target}
    >
      <Icon name={isSending ? 'cloud-outline' : icon} size={22} tone={isQuiet ? 'secondary' : tone} />
      {isQuiet || count === 0 ? null : (
        <Text variant="label" tone={tone} isNumeric maxFontSizeMultiplier={TEXT_GROWTH.bar}>
          {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.target,
    height: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: CORNERS.pill,
  },
});
