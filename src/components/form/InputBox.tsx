import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { styles } from './styles';

export interface InputBoxProps extends Omit<
  ComponentProps<typeof TextInput>,
  'onBlur'
> {
  icon?: IconName;
  accessory?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  icon,
  accessory,
  isInvalid,
  onFocus,
  ...input
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="grey" />}
      <TextInput
        placeholderTextColor={colors.grey}
        maxFontSizeMultiplier={2}
        style={styles.input}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        {...input}
      />
      {accessory}
    </View>
  );
}
