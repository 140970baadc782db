import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function Pill({
  tone,
  label,
}: {
  tone: Tone;
  label: string;
}): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <Row style={[styles.pill, { backgroundColor: wash }]}>
      <View style={[styles.dot, { backgroundColor: colors[ink] }]} />
      <AppText variant="caption" color={ink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
