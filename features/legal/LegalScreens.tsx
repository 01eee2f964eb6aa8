import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Screen, TopBar } from '../../components/layout';
import { Card, ListRow, SectionTitle, Text } from '../../components/ui';
import { useServerInfo } from '../../context/serverInfo';
import { useSession } from '../../context/session';

function LegalScreen({ page }: { page: 'terms' | 'privacy' }): ReactNode {
  const { t } = useTranslation();
  const { session } = useSession();
  const contact = useServerInfo()?.contactEmail;
  return (
    <Screen header={<TopBar title={t(`legal.${page}.title`)} parent={session ? '/' : '/sign-in'} />}>
      {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, text }) => (
        <Fragment key={heading}>
          <SectionTitle title={heading} />
          <Text selectable tone="secondary">
            {text}
          </Text>
        </Fragment>
      ))}
      {contact ? (
        <Card>
          <ListRow
            icon="mail-outline"
            title={t('legal.contact')}
            note={contact}
            // Without a mail app, the address is still there to read.
            onPress={() => Linking.openURL(`mailto:${contact}`).catch(() => undefined)}
          />
        </Card>
      ) : null}
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalScreen page="terms" />;
}

export function PrivacyScreen(): ReactNode {
  return <LegalScreen page="privacy" />;
}
