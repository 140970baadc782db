import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  special: {
    gap: space.md,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
