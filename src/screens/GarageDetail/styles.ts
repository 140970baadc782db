import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: {
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingVertical: space.xl,
  },
  lines: { gap: space.sm },
  rule: { height: 1, backgroundColor: colors.border },
  photo: { backgroundColor: colors.muted },
  dots: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.page,
    opacity: 0.6,
  },
  shownDot: { width: 20, opacity: 1 },
  day: {
    alignItems: 'flex-start',
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.tile,
  },
  today: { backgroundColor: colors.brandTint },
  times: { textAlign: 'right' },
});
