import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, gradients, radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Springy } from './Springy';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  isChosen: boolean;
  onPress: () => void;
}

/** One of several cards to pick from. The chosen one is filled. */
export function Choice({
  icon,
  title,
  detail,
  isChosen,
  onPress,
}: Props): ReactElement {
  const ink = isChosen ? ({ color: 'onBrand' } as const) : {};
  return (
    <Springy
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      <Icon name={icon} size={24} {...ink} />
      <Fill>
        <AppText variant="strong" {...ink}>
          {title}
        </AppText>
        {detail !== undefined && <Hint {...ink}>{detail}</Hint>}
      </Fill>
      <Icon
        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color="outline"
        {...ink}
      />
    </Springy>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosen: { ...gradients.underText, borderColor: colors.brand },
});
