import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../components/layout';
import { BlankSlate, Card, ListRow } from '../../components/ui';
import { useSnapshot } from '../../context/account';

export function ClassesScreen(): ReactNode {
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar exit="none" title={t('classes.title')} />}>
      {classes.length === 0 ? (
        <BlankSlate
          icon="grid-outline"
          title={t('classes.empty.title')}
          message={t('classes.empty.message')}
        />
      ) : null}
      {classes.map(({ id, name, objects }) => (
        <Card key={id}>
          <ListRow
            title={name}
            note={t('common.objectCount', { count: objects.length })}
            onPress={() => router.push(`/class/${id}`)}
          />
        </Card>
      ))}
    </Screen>
  );
}
