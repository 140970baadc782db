import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  barrier: {
    width: 240,
    height: 220,
    marginBottom: space.lg,
    borderBottomWidth: 4,
    borderColor: colors.border,
  },
  post: {
    position: 'absolute',
    left: 12,
    bottom: 0,
    width: 44,
    height: 88,
    alignItems: 'center',
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
  },
  hinge: {
    width: 14,
    height: 14,
    marginTop: 15,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  arm: {
    position: 'absolute',
    left: 34,
    bottom: 55,
    width: 196,
    height: 22,
    paddingLeft: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.round,
    transformOrigin: 'left center',
  },
  stripe: {
    width: 16,
    height: 12,
    backgroundColor: colors.page,
    transform: [{ skewX: '-30deg' }],
  },
});
