import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../constants/theme';

interface Props extends ViewProps {
  /** Pushes the first and last children to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ spread, wrap, style, ...props }: Props): ReactElement {
  return (
    <View
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
