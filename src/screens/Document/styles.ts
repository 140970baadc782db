import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, padding: space.page, backgroundColor: colors.muted },
});
