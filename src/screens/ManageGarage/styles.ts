import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.page },
  strip: { gap: space.md, paddingHorizontal: space.page },
  tile: {
    width: 100,
    height: 100,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.coral,
  },
});
