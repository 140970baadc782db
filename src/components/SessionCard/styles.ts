import { StyleSheet } from 'react-native';
import {
  colors,
  gradients,
  radius,
  shadows,
  space,
} from '../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    ...gradients.underText,
    ...shadows.raised,
  },
  circle: {
    position: 'absolute',
    width: 180,
    height: 180,
    borderRadius: radius.round,
    backgroundColor: colors.onBrandFaint,
  },
  upperCircle: { top: -110, right: -40 },
  lowerCircle: { bottom: -120, left: -40 },
  plate: { letterSpacing: 3 },
  meter: { alignItems: 'flex-end' },
  fee: { alignItems: 'flex-end' },
});
