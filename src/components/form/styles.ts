import { StyleSheet } from 'react-native';
import {
  colors,
  radius,
  space,
  TOUCH_TARGET,
  typography,
} from '../../constants/theme';

export const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  // No line height: it pushes the text off centre on iOS. The box shows the focus, so the input has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  problem: { alignItems: 'flex-start', gap: space.xs },
  switchRow: { minHeight: TOUCH_TARGET, gap: space.lg },
});
