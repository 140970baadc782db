import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, tones } from '../constants/theme';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  caution: 'warning',
  info: 'information-circle',
  neutral: 'information-circle',
  failure: 'alert-circle',
};

interface Props {
  tone: Tone;
  text: string;
  action?: Action;
}

export function Notice({ tone, text, action }: Props): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        action && styles.withAction,
        { backgroundColor: wash },
      ]}
    >
      <Row style={styles.line}>
        <Icon name={ICONS[tone]} color={ink} />
        <AppText variant="label" color={ink}>
          {text}
        </AppText>
      </Row>
      {action && <Button look="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  withAction: { paddingBottom: 0 },
  line: { alignItems: 'flex-start' },
});
