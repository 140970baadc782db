import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';

export interface BlankProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, hint, action }: BlankProps): ReactElement {
  return (
    <View style={styles.blank}>
      <View style={styles.message}>
        <Icon name={icon} size={64} color="coral" />
        <AppText variant="heading" centered>
          {title}
        </AppText>
        {hint !== undefined && <Hint centered>{hint}</Hint>}
      </View>
      {action && <Button look="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.lg,
  },
  message: { alignItems: 'center', gap: space.sm },
});
