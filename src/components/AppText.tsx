import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors, typography } from '../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  /** Digits of one width, for money and the timer. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
