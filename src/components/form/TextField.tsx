import { type ReactElement, use } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { SubmitContext } from './Form';
import { InputBox, type InputBoxProps } from './InputBox';
import { type FieldProps, Labelled } from './Labelled';

export interface TextFieldProps extends FieldProps, InputBoxProps {
  /** The field that the return key moves to. */
  next?: string;
  /** The return key submits the form. */
  submits?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  next,
  submits,
  ...input
}: TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const { setFocus } = useFormContext();
  const submit = use(SubmitContext);
  const returnKey: InputBoxProps = next
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(next),
      }
    : {
        enterKeyHint: submits ? 'go' : 'done',
        onSubmitEditing: submits ? submit : undefined,
      };

  return (
    <Labelled label={label} hint={hint} problem={fieldState.error?.message}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        autoCorrect={false}
        {...returnKey}
        {...input}
      />
    </Labelled>
  );
}
