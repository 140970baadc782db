import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { Progress } from './progress';
import { styles } from './styles';

const STRIPES = [0, 1, 2, 3];

/** It strains upward while we wait, and swings up green once the gate has answered. */
export function BarrierArm({ step }: { step: Progress['step'] }): ReactElement {
  const [lift] = useState(() => new Animated.Value(0));
  const isOpen = step === 'through';
  const paint = { backgroundColor: isOpen ? colors.green : colors.brand };

  useEffect(() => {
    const nudges = [0.2, 0].map(toValue =>
      Animated.timing(lift, { toValue, duration: 600, useNativeDriver: true }),
    );
    const motion = isOpen
      ? Animated.spring(lift, { toValue: 1, useNativeDriver: true })
      : Animated.loop(Animated.sequence(nudges));
    motion.start();
    return () => motion.stop();
  }, [isOpen, lift]);

  const rotate = lift.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '-45deg'],
  });
  return (
    <View aria-hidden style={styles.barrier}>
      <Animated.View style={[styles.arm, paint, { transform: [{ rotate }] }]}>
        {STRIPES.map(stripe => (
          <View key={stripe} style={styles.stripe} />
        ))}
      </Animated.View>
      <View style={[styles.post, paint]}>
        <View style={styles.hinge} />
      </View>
    </View>
  );
}
