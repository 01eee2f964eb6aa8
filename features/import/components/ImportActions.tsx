import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Button, Text } from '../../../components/ui';
import type { ImportOrder } from '../importChange';
import type { Importer } from '../useImporter';

interface Props {
  importer: Importer;
  match: NonNullable<ImportOrder['match']>;
  hasKey: boolean;
  /** The counts are about to change, so nothing may be imported yet. */
  isStale: boolean;
  onImport(match: ImportOrder['match']): void;
}

/** What pressing Import will do, said right above the button. */
export function ImportActions({
  importer: { room, canWrite, isSaving },
  match,
  hasKey,
  isStale,
  onImport,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [fresh, changed, unchanged] = [match.fresh.length, match.changed.length, match.unchanged.length];
  const hasKnownRows = !hasKey && unchanged > 0;
  const mostAdded = hasKnownRows ? fresh + unchanged : fresh;
  const state = { disabled: isStale && !isSaving, isBusy: isSaving };

  return (
    <>
      {!canWrite || mostAdded > room ? (
        <Text variant="label" tone="warning" style={styles.note}>
          {canWrite ? t('importing.overCap', { count: room }) : t('common.refusals.lapsed')}
        </Text>
      ) : null}
      {hasKey || hasKnownRows ? (
        <Text aria-live="polite" variant="label" tone="secondary" style={styles.note}>
          {hasKey
            ? t('importing.again.counts', { fresh, changed, unchanged })
            : t('importing.again.known', { fresh, count: unchanged })}
        </Text>
      ) : null}
      {hasKnownRows ? (
        <ButtonRow>
          <Button
            {...state}
            look="tonal"
            label={t('importing.again.addAll')}
            onPress={() => onImport(undefined)}
          />
          <Button {...state} label={t('importing.again.addNew')} onPress={() => onImport(match)} />
        </ButtonRow>
      ) : (
        <Button
          {...state}
          label={t('importing.start', { count: fresh + changed })}
          onPress={() => onImport(match)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center', marginBottom: 2 },
});
