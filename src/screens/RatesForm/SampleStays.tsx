import { addMinutes, formatDuration } from '@liftlane/core/duration';
import { quoteStay } from '@liftlane/core/fee';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountRow, Bill } from '../../components/Bill';
import { Hint } from '../../components/Hint';
import { typedRatesSchema } from './typedRates';

const SAMPLE_MINUTES = [20, 60, 95, 240, 540, 1560];
// Without specials, a stay costs the same whenever it starts.
const START = new Date(0);

export function SampleStays(): ReactElement {
  const { t } = useTranslation();
  const { data: rates } = typedRatesSchema.safeParse({
    ...useWatch(),
    specials: [],
  });

  return (
    <Bill title={t('ratesForm.samples')} subtitle={t('ratesForm.samplesBasis')}>
      {rates ? (
        SAMPLE_MINUTES.map(minutes => {
          const { totalCents } = quoteStay(
            { ...rates, specials: [] },
            START,
            addMinutes(START, minutes),
          );
          return (
            <AmountRow
              key={minutes}
              label={formatDuration(minutes)}
              amount={formatMoney(totalCents, rates.currency)}
            />
          );
        })
      ) : (
        <Hint>{t('ratesForm.samplesPending')}</Hint>
      )}
    </Bill>
  );
}
