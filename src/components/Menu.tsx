import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../constants/theme';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Icon } from './Icon';
import type { IconAction } from './IconButton';
import { Fill } from './Row';
import { Springy } from './Springy';

/** A card of rows, with a rule between each two. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.menu}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.ruled}>{row}</View>
      ))}
    </View>
  );
}

export function MenuRow({
  icon,
  label,
  detail,
  onPress,
}: IconAction & { detail?: string }): ReactElement {
  return (
    <Springy onPress={() => onPress()} style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} />
      </View>
      <Fill>
        <AppText variant="strong">{label}</AppText>
        {detail !== undefined && <Hint>{detail}</Hint>}
      </Fill>
      <Icon name="chevron-forward" size={18} color="grey" />
    </Springy>
  );
}

const styles = StyleSheet.create({
  menu: {
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
    ...shadows.card,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  tile: {
    padding: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.brandTint,
  },
});
