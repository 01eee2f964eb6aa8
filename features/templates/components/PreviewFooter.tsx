import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_COLUMN } from '../../../components/layout';
import { Button, PillTabs, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import type { ClassData } from '../../../services/store/snapshot';

interface Props {
  classes: readonly ClassData[];
  shown: ClassData;
  isSaving: boolean;
  onShow(dataClass: ClassData | undefined): void;
  onSave(): void;
}

export function PreviewFooter({ classes, shown, isSaving, onShow, onSave }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.column}>
        {classes.length > 1 ? (
          <PillTabs
            label={t('templates.examples.classes')}
            choices={classes.map(({ name }, value) => ({ value, label: name }))}
            value={classes.indexOf(shown)}
            onChange={(position) => onShow(classes[position])}
          />
        ) : null}
        <Text variant="caption" tone="secondary" style={styles.note}>
          {t('templates.examples.note')}
        </Text>
        <Button label={t('templates.examples.save')} isBusy={isSaving} onPress={onSave} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.hairline },
  column: { ...READABLE_COLUMN, paddingVertical: 10, gap: 8 },
  note: { textAlign: 'center' },
}));
