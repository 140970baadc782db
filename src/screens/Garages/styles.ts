import { StyleSheet } from 'react-native';
import {
  colors,
  gradients,
  radius,
  shadows,
  space,
} from '../../constants/theme';

export const SHEET_OVERLAP = radius.sheet;

export const styles = StyleSheet.create({
  session: { paddingHorizontal: space.page, paddingVertical: space.lg },
  map: { marginBottom: -SHEET_OVERLAP, backgroundColor: colors.muted },
  sheet: {
    gap: space.md,
    paddingHorizontal: space.page,
    paddingTop: space.xl,
    paddingBottom: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  row: {
    gap: 10,
    padding: space.md,
    paddingLeft: space.lg,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
    ...shadows.card,
  },
  selectedRow: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 5,
    ...gradients.decorative,
  },
  rowTop: { gap: space.md },
  rowFacts: { paddingRight: space.page + space.xs },
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
    ...gradients.decorative,
  },
  mapButton: { position: 'absolute', right: space.xs, bottom: space.xs },
});
