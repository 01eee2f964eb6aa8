import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '../../../components/ui';
import { useKeepsScreenOn } from '../../../context/feeds';

export function ScreenOnCard(): ReactNode {
  const [isOn, setOn] = useKeepsScreenOn();
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchRow
        label={t('feed.foreground.label')}
        note={t('feed.foreground.note')}
        value={isOn}
        onChange={setOn}
      />
    </Card>
  );
}
