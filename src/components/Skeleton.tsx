import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { Card } from './Card';
import { Fill, Row } from './Row';

export function Skeleton({ cards }: { cards: number }): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fades = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, { opacity }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row style={styles.stack}>
            <View style={styles.disc} />
            <Fill style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Fill>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  disc: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  lines: { gap: space.sm },
  line: {
    height: 14,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  shortLine: { width: '55%' },
});
