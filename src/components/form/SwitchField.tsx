import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Switch } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from '../AppText';
import { Hint } from '../Hint';
import { Fill, Row } from '../Row';
import type { FieldProps } from './Labelled';
import { styles } from './styles';

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { field } = useController({ name });
  return (
    <Row style={styles.switchRow}>
      <Fill>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </Fill>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ false: colors.outline, true: colors.brand }}
        thumbColor={colors.page}
      />
    </Row>
  );
}
