import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  /** The line under the title: a status pill, and perhaps an amount. */
  children: ReactNode;
}

export function CardHeading({ icon, title, children }: Props): ReactElement {
  return (
    <Row style={styles.heading}>
      <View style={styles.disc}>
        <Icon name={icon} size={24} color="onBrand" />
      </View>
      <Fill style={styles.words}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <Row spread wrap>
          {children}
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  disc: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    ...gradients.decorative,
  },
  words: { gap: space.xs },
});
