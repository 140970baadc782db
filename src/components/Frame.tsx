import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../constants/theme';
import { Fill } from './Row';
import { TopBar, type TopBarProps } from './TopBar';

export interface FrameProps extends TopBarProps {
  /** Pinned within the thumb's reach, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's header, footer and safe areas, around content that does its own scrolling. */
export function Frame({
  footer,
  children,
  ...topBar
}: FrameProps): ReactElement {
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return (
    // Android needs the padding too: an edge-to-edge window does not shrink for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <TopBar hasBack={!isTab} {...topBar} />
      <Fill>{children}</Fill>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!isTab && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
