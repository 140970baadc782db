import { StyleSheet } from 'react-native';
import { colors, gradients, radius } from '../../constants/theme';

export const styles = StyleSheet.create({
  date: { minWidth: 74 },
  track: {
    flex: 1,
    height: 14,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  bar: { height: '100%', borderRadius: radius.round, ...gradients.decorative },
  amount: { minWidth: 62, textAlign: 'right' },
});
