import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Springy } from './Springy';

export interface IconAction extends Action {
  icon: IconName;
}

interface Props extends IconAction {
  /** White, for the red header and the camera. */
  onDark?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  onDark,
}: Props): ReactElement {
  return (
    <Springy
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, onDark && styles.onDark]}
    >
      <Icon
        name={icon}
        size={22}
        color={onDark ? 'onBrand' : 'secondaryText'}
      />
    </Springy>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onDark: { backgroundColor: colors.onBrandDisc },
});
