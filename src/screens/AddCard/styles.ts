import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  page: { flex: 1 },
  waiting: { padding: space.page },
});
