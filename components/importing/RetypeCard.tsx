import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRetype, type RetypeOffer } from '../../services/importing';
import { Card, SwitchRow } from '../ui';
import type { ImportSession } from './useImportSession';

interface Props {
  offer: RetypeOffer;
  onAnswer: ImportSession['chooseForColumn'];
}

export function RetypeCard({ offer, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const texts = describeRetype(offer, t);
  return (
    <Card>
      <SwitchRow
        label={texts.offer}
        note={texts.reason}
        value={offer.isAccepted}
        onChange={(retypes) => onAnswer(offer.source, { retypes })}
      />
    </Card>
  );
}
