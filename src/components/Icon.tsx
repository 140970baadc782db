import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, ReactElement } from 'react';
import { type ColorName, colors } from '../constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 20,
  color = 'brand',
}: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
