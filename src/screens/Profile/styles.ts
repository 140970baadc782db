import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  // It runs past the page's margins, to join the header.
  hero: {
    gap: space.lg,
    marginTop: -space.xl,
    marginHorizontal: -space.page,
    padding: space.page,
    paddingTop: space.xs,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.brand,
  },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
