import type { Session } from '@liftlane/core/api/parking';
import { formatDuration } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import { useRunningQuote } from '../hooks/useRunningQuote';
import { fixedAmount, type StayFacts } from '../utils/stayStanding';
import { AmountRow, Bill, BillRow, TearLine } from './Bill';
import { StayPill } from './StayPill';

interface Props {
  title: string;
  subtitle: string;
  stay: StayFacts & Pick<Session, 'tariff' | 'startedAt' | 'utcOffsetMinutes'>;
}

/** A stay with no invoice: still running, unpaid or waived. */
export function UnbilledStay({ stay, ...heading }: Props): ReactElement {
  const { t } = useTranslation();
  const { dateAndTime } = useFormats();
  const quote = useRunningQuote(stay);
  const fixedCents = fixedAmount(stay);
  return (
    <Bill {...heading} pill={<StayPill stay={stay} />}>
      <BillRow
        label={t('bill.entered')}
        value={dateAndTime(stay.startedAt, stay.utcOffsetMinutes)}
      />
      <BillRow label={t('bill.length')} value={formatDuration(quote.minutes)} />
      <TearLine />
      <AmountRow
        isTotal
        label={t(fixedCents === null ? 'stay.soFar' : 'bill.total')}
        amount={formatMoney(fixedCents ?? quote.totalCents, quote.currency)}
      />
    </Bill>
  );
}
