import { typedClockTime } from '@liftlane/core/typed';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A time of day, typed or picked. */
export function ClockField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { field } = useController({ name: props.name });
  const [isPicking, setIsPicking] = useState(false);
  const { data: time = '08:00' } = typedClockTime.safeParse(field.value);

  function pick(picked: Date): void {
    setIsPicking(false);
    field.onChange(dayjs(picked).format('HH:mm'));
  }

  return (
    <>
      <TextField
        {...props}
        autoCapitalize="none"
        accessory={
          <IconButton
            icon="time-outline"
            label={t('form.pickTime')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={props.label}
          value={dayjs(`2000-01-01T${time}`).toDate()}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
