import type { Takings } from '@liftlane/core/api/takings';
import { formatMoney } from '@liftlane/core/money';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AmountRow, TearLine } from '../../components/Bill';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/Row';
import { styles } from './styles';

/** The totals, over a bar for each day. The bars lie flat, so every day has room for its date and amount. */
export function TakingsCard({ takings }: { takings: Takings }): ReactElement {
  const { t } = useTranslation();
  const money = (cents: number): string => formatMoney(cents, takings.currency);
  const bestCents = Math.max(1, ...takings.days.map(day => day.netCents));

  return (
    <Card>
      <AmountRow
        isTotal
        label={t('takings.net')}
        amount={money(takings.netCents)}
      />
      <AmountRow
        label={t('takings.invoices', { count: takings.invoiceCount })}
        amount={money(takings.invoicedCents)}
      />
      <AmountRow
        label={t('takings.refunded')}
        amount={money(takings.refundedCents)}
      />
      <AmountRow label={t('takings.tax')} amount={money(takings.taxCents)} />
      <TearLine />
      {takings.days.map(({ date, netCents }) => (
        <Row key={date} accessible>
          <Hint variant="caption" style={styles.date}>
            {dayjs(date).format('ddd, MMM D')}
          </Hint>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * Math.max(0, netCents)) / bestCents}%` },
              ]}
            />
          </View>
          <AppText variant="caption" tabular style={styles.amount}>
            {money(netCents)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
