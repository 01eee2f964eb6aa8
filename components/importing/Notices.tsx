import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeMessage,
  type ImportNotice as ReadingNotice,
  type ImportReading,
} from '../../services/importing';
import { Notice } from '../ui';

/** Notices that mean that something in the file will be lost. */
const LOSSES = new Set<ReadingNotice['code']>([
  'garbled',
  'uncalculated',
  'brokenRows',
  'unevenRows',
  'otherOrder',
  'tooManyProperties',
  'mixedDateOrders',
  'mixedDecimalMarks',
  'mixedCurrencies',
]);

interface Props {
  reading: ImportReading;
  kind: 'warning' | 'info';
  /** One that the screen says elsewhere. */
  except?: ReadingNotice['code'];
}

export function Notices({ reading, kind, except }: Props): ReactNode {
  const { t } = useTranslation();
  const notices = reading.notices.filter(
    ({ code }) => code !== except && LOSSES.has(code) === (kind === 'warning'),
  );
  if (notices.length === 0) return null;
  return <Notice kind={kind} message={notices.map((notice) => describeMessage(notice, t)).join('\n')} />;
}
