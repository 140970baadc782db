import { createContext, type ReactElement, type ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';

export const SubmitContext = createContext<() => void>(() => {});

export interface FormProps<Typed extends FieldValues, Clean> {
  form: ApiForm<Typed, Clean>;
  children: ReactNode;
}

/** Lets the fields inside reach their form. */
export function Form<Typed extends FieldValues, Clean>({
  form,
  children,
}: FormProps<Typed, Clean>): ReactElement {
  return (
    <FormProvider {...form}>
      <SubmitContext value={form.submit}>{children}</SubmitContext>
    </FormProvider>
  );
}
