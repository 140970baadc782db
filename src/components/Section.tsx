import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <View style={styles.bar} />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  bar: {
    width: 4,
    height: 28,
    borderRadius: radius.round,
    ...gradients.decorative,
  },
});
