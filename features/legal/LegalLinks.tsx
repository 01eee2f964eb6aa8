import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { SIZES } from '../../theme';

interface LinkProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function FooterLink({ label, ...props }: LinkProps): ReactNode {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="label" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

/** Terms and Privacy in a row, after any `FooterLink` given as a child. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {children}
      <FooterLink label={t('legal.terms.title')} onPress={() => router.push('/terms')} />
      <FooterLink label={t('legal.privacy.title')} onPress={() => router.push('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  link: { minHeight: SIZES.target, justifyContent: 'center', paddingHorizontal: 8 },
});
