import type { Quote } from '@liftlane/core/api/pricing';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from './Bill';

export function QuoteRows({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { currency, taxPercent } = quote;
  return (
    <>
      {quote.lines.map(line => (
        <AmountRow
          key={line.label}
          label={line.label}
          amount={formatMoney(line.amountCents, currency)}
        />
      ))}
      <AmountRow
        label={t(quote.taxIncluded ? 'bill.taxIncluded' : 'bill.tax', {
          taxPercent,
        })}
        amount={formatMoney(quote.taxCents, currency)}
      />
      <AmountRow
        isTotal
        label={t('bill.total')}
        amount={formatMoney(quote.totalCents, currency)}
      />
    </>
  );
}
