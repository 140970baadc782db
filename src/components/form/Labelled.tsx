import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Hint } from '../Hint';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { styles } from './styles';

export interface FieldProps {
  /** The value's path in the form. */
  name: string;
  label: string;
  hint?: string;
}

interface Props extends Omit<FieldProps, 'name'> {
  problem?: string;
  children: ReactNode;
}

export function Labelled({
  label,
  hint,
  problem,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {problem !== undefined && (
        <Row accessible role="alert" aria-live="polite" style={styles.problem}>
          <Icon name="alert-circle" size={18} color="brandDeep" />
          <Hint color="brandDeep">{problem}</Hint>
        </Row>
      )}
      {problem === undefined && hint !== undefined && <Hint>{hint}</Hint>}
    </View>
  );
}
