import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../constants/theme';
import { Springy } from './Springy';

interface Props {
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ onPress, children }: Props): ReactElement {
  return onPress ? (
    <Springy onPress={onPress} style={styles.card}>
      {children}
    </Springy>
  ) : (
    <View style={styles.card}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
    ...shadows.card,
  },
});
