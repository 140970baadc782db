import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Choice } from '../Choice';
import type { IconName } from '../Icon';
import { type FieldProps, Labelled } from './Labelled';

interface Props extends FieldProps {
  options: { value: string; icon: IconName; title: string; detail?: string }[];
}

export function ChoiceField({
  name,
  options,
  ...labelling
}: Props): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled {...labelling} problem={fieldState.error?.message}>
      {options.map(({ value, ...option }) => (
        <Choice
          key={value}
          {...option}
          isChosen={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </Labelled>
  );
}
