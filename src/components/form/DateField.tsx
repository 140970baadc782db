import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { useFormats } from '../../hooks/useFormats';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Springy } from '../Springy';
import { type FieldProps, Labelled } from './Labelled';
import { styles } from './styles';

interface Props
  extends FieldProps, Pick<DateTimePickerProps, 'minimum' | 'maximum'> {
  /** The value is YYYY-MM-DD for a `date`, and an ISO instant for a `datetime`. */
  mode: 'date' | 'datetime';
  /** Shown while the value is null. */
  placeholder?: string;
}

/** A read-only field that opens the system's picker, which works in the phone's own timezone. */
export function DateField({
  name,
  label,
  hint,
  placeholder,
  mode,
  ...limits
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const formats = useFormats();
  const { field, fieldState } = useController({ name });
  const [opensOn, setOpensOn] = useState<Date>();

  const current = field.value ? dayjs(field.value) : undefined;
  const shown =
    current &&
    (mode === 'date'
      ? current.format('MMM D, YYYY')
      : formats.dateAndTime(current.toDate(), current.utcOffset()));
  const text = shown ?? placeholder ?? t('form.chooseDate');

  function pick(picked: Date): void {
    setOpensOn(undefined);
    field.onChange(
      mode === 'date'
        ? dayjs(picked).format('YYYY-MM-DD')
        : picked.toISOString(),
    );
  }

  return (
    <Labelled label={label} hint={hint} problem={fieldState.error?.message}>
      <Springy
        aria-label={`${label}, ${text}`}
        onPress={() => setOpensOn(current?.toDate() ?? new Date())}
        style={[styles.box, fieldState.invalid && styles.invalid]}
      >
        {mode === 'datetime' && <Icon name="calendar-outline" />}
        <AppText color={shown ? 'text' : 'secondaryText'}>{text}</AppText>
      </Springy>
      {opensOn && (
        <DateTimePicker
          {...limits}
          mode={mode}
          title={label}
          value={opensOn}
          onPick={pick}
          onCancel={() => setOpensOn(undefined)}
        />
      )}
    </Labelled>
  );
}
