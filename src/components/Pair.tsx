import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fill, Row } from './Row';

/** Two fields or buttons side by side, equally wide. */
export function Pair({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row style={styles.pair}>
      {Children.map(children, child => (
        <Fill>{child}</Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
