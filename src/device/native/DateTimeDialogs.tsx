import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../Device';
import { clampDate } from './clampDate';

/** Android has a dialog for the day and another for the time, so `datetime` shows one after the other. */
export function DateTimeDialogs({
  mode,
  value,
  minimum,
  maximum,
  onPick,
  onCancel,
}: DateTimePickerProps): null {
  const [pickedDay, setPickedDay] = useState<Date>();
  const dialog = mode === 'time' || pickedDay ? 'time' : 'date';

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: dialog,
      value: pickedDay ?? value,
      minimumDate: minimum,
      maximumDate: maximum,
      onValueChange(_event, picked) {
        if (mode === 'datetime' && dialog === 'date') {
          setPickedDay(picked);
        } else {
          // The time dialog ignores the limits.
          onPick(clampDate(picked, minimum, maximum));
        }
      },
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  // Once per dialog: opening it again on a later render would undo what the user has chosen so far.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(dialog);
    };
  }, [dialog]);

  return null;
}
