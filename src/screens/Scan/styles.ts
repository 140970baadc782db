import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: colors.text },
  overlay: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.page,
    paddingTop: space.lg,
  },
  frameArea: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { position: 'absolute' },
  controls: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
  },
  prompt: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.scrim,
  },
});
