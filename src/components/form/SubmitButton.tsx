import { type ReactElement, use } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../Button';
import { SubmitContext } from './Form';

export function SubmitButton({ label }: { label: string }): ReactElement {
  return (
    <Button
      label={label}
      isBusy={useFormState().isSubmitting}
      onPress={use(SubmitContext)}
    />
  );
}
