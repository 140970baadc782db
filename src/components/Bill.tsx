import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, radius, shadows, space } from '../constants/theme';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Row } from './Row';

interface BillProps {
  title: string;
  subtitle?: string;
  pill?: ReactNode;
  children: ReactNode;
}

export function Bill({
  title,
  subtitle,
  pill,
  children,
}: BillProps): ReactElement {
  return (
    <View style={styles.bill}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <Row spread wrap>
        <Hint>{subtitle}</Hint>
        {pill}
      </Row>
      <TearLine />
      {children}
    </View>
  );
}

/** Left out when it has no value. */
export function BillRow({
  label,
  value,
}: {
  label: string;
  value?: string | null;
}): ReactElement | null {
  return value ? (
    <Row accessible style={styles.row}>
      <Hint style={styles.label}>{label}</Hint>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </Row>
  ) : null;
}

export function AmountRow({
  label,
  amount,
  isTotal,
}: {
  label: string;
  amount: string;
  isTotal?: boolean;
}): ReactElement {
  return (
    <Row accessible spread>
      {isTotal ? (
        <AppText variant="heading">{label}</AppText>
      ) : (
        <Hint>{label}</Hint>
      )}
      <AppText
        tabular
        variant={isTotal ? 'title' : 'label'}
        color={isTotal ? 'brand' : 'text'}
      >
        {amount}
      </AppText>
    </Row>
  );
}

// Drawn, because iOS cannot dash the border of one side alone.
export function TearLine(): ReactElement {
  return (
    <Svg width="100%" height={space.md}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.brandEdge}
        strokeWidth={1.5}
        strokeDasharray="6 5"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  bill: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.coral,
    backgroundColor: colors.page,
    ...shadows.card,
  },
  row: { alignItems: 'flex-start' },
  label: { flex: 2 },
  value: { flex: 3, textAlign: 'right' },
});
