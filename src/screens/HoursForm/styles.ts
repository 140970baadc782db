import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  day: {
    gap: space.sm,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  heading: { gap: 0, marginRight: -space.md },
});
