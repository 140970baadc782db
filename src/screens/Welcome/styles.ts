import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  markTile: {
    marginBottom: space.md,
    padding: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.onBrandDisc,
  },
  steps: { gap: space.sm },
});
