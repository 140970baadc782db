import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  colors,
  gradients,
  radius,
  space,
  TOUCH_TARGET,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Springy, type SpringyProps } from './Springy';

interface Props extends Omit<SpringyProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Only for a radio or a checkbox. */
  isChosen?: boolean;
}

export function Chip({ label, icon, isChosen, ...props }: Props): ReactElement {
  const color = isChosen ? 'onBrand' : 'brandDeep';
  return (
    <Springy
      aria-checked={isChosen}
      style={[styles.chip, isChosen && gradients.underText]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Springy>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET + space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
});
