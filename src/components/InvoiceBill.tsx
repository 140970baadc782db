import type { Invoice } from '@liftlane/core/api/invoices';
import { formatDuration } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import type { StayFacts } from '../utils/stayStanding';
import { AmountRow, Bill, BillRow, TearLine } from './Bill';
import { QuoteRows } from './QuoteRows';
import { StayPill } from './StayPill';

export function InvoiceBill({
  invoice,
  stay,
}: {
  invoice: Invoice;
  stay: StayFacts;
}): ReactElement {
  const { t } = useTranslation();
  const { dateAndTime } = useFormats();
  const { utcOffsetMinutes, creditNotes } = invoice;
  return (
    <Bill
      title={invoice.garageName}
      subtitle={t('invoice.numbered', { number: invoice.number })}
      pill={<StayPill stay={stay} />}
    >
      <QuoteRows quote={invoice} />
      {creditNotes.map(({ id, number, totalCents }) => (
        <AmountRow
          key={id}
          label={t('invoice.creditNote', { number })}
          amount={formatMoney(-totalCents, invoice.currency)}
        />
      ))}
      <TearLine />
      <BillRow label={t('bill.driver')} value={invoice.driverName} />
      <BillRow label={t('bill.vehicle')} value={invoice.plate} />
      <BillRow
        label={t('bill.entered')}
        value={dateAndTime(invoice.startedAt, utcOffsetMinutes.startedAt)}
      />
      <BillRow
        label={t('bill.ended')}
        value={dateAndTime(invoice.endedAt, utcOffsetMinutes.endedAt)}
      />
      <BillRow
        label={t('bill.length')}
        value={formatDuration(invoice.minutes)}
      />
      <BillRow label={t('bill.card')} value={invoice.cardLabel} />
    </Bill>
  );
}
