import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringyProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it springs under the thumb, and fades when disabled. */
export function Springy({ style, ...props }: SpringyProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));

  function springTo(toValue: number): void {
    Animated.spring(scale, {
      toValue,
      speed: 40,
      bounciness: 8,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => springTo(0.97)}
      onPressOut={() => springTo(1)}
      style={[
        style,
        { transform: [{ scale }], opacity: props.disabled ? 0.5 : 1 },
      ]}
      {...props}
    />
  );
}
