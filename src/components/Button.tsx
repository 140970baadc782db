import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  gradients,
  radius,
  shadows,
  space,
  TOUCH_TARGET,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Springy } from './Springy';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  look?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  isBusy = false,
  disabled = false,
}: Props): ReactElement {
  const color = look === 'filled' ? 'onBrand' : 'brandDeep';
  return (
    <Springy
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[look]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} centered>
        {label}
      </AppText>
    </Springy>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  filled: { ...gradients.underText, ...shadows.raised },
  outlined: {
    borderWidth: 1.5,
    borderColor: colors.brand,
    backgroundColor: colors.page,
  },
  plain: { minHeight: TOUCH_TARGET },
});
