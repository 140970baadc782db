import SystemPicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { DateTimePickerProps } from '../Device';
import { clampDate } from './clampDate';

/** iOS supplies only the wheels, so the sheet and its button are ours. */
export function DateTimeSheet({
  title,
  mode,
  value,
  minimum,
  maximum,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  // The wheels move into range without saying so, and Done must return what they show.
  const [shown, setShown] = useState(clampDate(value, minimum, maximum));

  return (
    <Sheet title={title} onClose={onCancel}>
      <SystemPicker
        style={styles.wheels}
        display="spinner"
        mode={mode}
        value={shown}
        minimumDate={minimum}
        maximumDate={maximum}
        onValueChange={(_event, date) => setShown(date)}
      />
      <Button label={t('common.done')} onPress={() => onPick(shown)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
