import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconBadge, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { cardSurface } from '../../../theme';

export function FileCard({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('importing.source.chooseFile')} onPress={() => onPress()} style={styles.picker}>
      <IconBadge icon="cloud-upload-outline" size={72} />
      <Text variant="headline" style={styles.title}>
        {t('importing.source.chooseFile')}
      </Text>
      <Text variant="caption" tone="secondary" style={styles.hint}>
        {t(Platform.OS === 'web' ? 'importing.source.dropHint' : 'importing.source.fileHint')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: {
    ...cardSurface(palette),
    borderStyle: 'dashed',
    borderWidth: 1.5,
    borderColor: `${palette.primary}66`,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingVertical: 28,
  },
  title: { marginTop: 8 },
  hint: { textAlign: 'center' },
}));
