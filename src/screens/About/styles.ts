import { StyleSheet } from 'react-native';
import { gradients, radius, shadows, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.sm },
  appIcon: {
    marginBottom: space.md,
    borderRadius: radius.card,
    ...gradients.underText,
    ...shadows.raised,
  },
});
