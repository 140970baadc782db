import { StyleSheet } from 'react-native';
import { colors, radius } from '../../constants/theme';

export const styles = StyleSheet.create({
  map: {
    height: 180,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
});
