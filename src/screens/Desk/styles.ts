import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  filters: {
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.lg,
  },
});
