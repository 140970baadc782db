import type { Rates } from '@liftlane/core/api/pricing';
import { formatDuration } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../constants/theme';
import { useFormats } from '../hooks/useFormats';
import { formatWeekdays } from '../utils/times';
import { AppText } from './AppText';
import { AmountRow } from './Bill';
import { Hint } from './Hint';
import { Row } from './Row';

export function RateTable({ rates }: { rates: Rates }): ReactElement {
  const { t } = useTranslation();
  const { clockTime } = useFormats();
  const { currency, taxPercent } = rates;
  const price = (cents: number): string =>
    cents === 0 ? t('rates.free') : formatMoney(cents, currency);

  return (
    <View style={styles.table}>
      {rates.tiers.map(({ upToMinutes, priceCents }) => (
        <AmountRow
          key={upToMinutes}
          label={t('rates.upTo', { length: formatDuration(upToMinutes) })}
          amount={price(priceCents)}
        />
      ))}
      <AmountRow
        label={t('rates.dailyMax')}
        amount={price(rates.dailyMaxCents)}
      />
      {rates.specials.map((special, index) => (
        <View key={index} style={styles.special}>
          <Row spread>
            <AppText variant="label" color="amber">
              {special.name}
            </AppText>
            <AppText variant="label" tabular>
              {price(special.priceCents)}
            </AppText>
          </Row>
          <Hint>
            {t('rates.specialTerms', {
              days: formatWeekdays(special.weekdays),
              from: clockTime(special.enterFrom),
              until: clockTime(special.enterUntil),
              leaveBy: clockTime(special.leaveBy),
            })}
          </Hint>
        </View>
      ))}
      {taxPercent > 0 && (
        <Hint variant="caption">
          {t(rates.taxIncluded ? 'rates.taxIncluded' : 'rates.taxAdded', {
            taxPercent,
          })}
        </Hint>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  special: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: tones.caution.wash,
  },
});
