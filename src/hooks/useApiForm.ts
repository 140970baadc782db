import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { asFailure } from '../services/failure';
import { useToast } from './useToast';

export interface ApiForm<
  Typed extends FieldValues,
  Clean,
> extends UseFormReturn<Typed, unknown, Clean> {
  submit: () => Promise<void>;
}

interface Options<Typed extends FieldValues, Clean> {
  schema: z.ZodType<Clean, Typed>;
  defaultValues: NoInfer<DefaultValues<Typed>>;
  save: (values: Clean) => Promise<unknown> | undefined;
}

/** A form that `schema` checks first and the server second. Either's message goes under its field, and what was typed stays. */
export function useApiForm<Typed extends FieldValues, Clean>({
  schema,
  defaultValues,
  save,
}: Options<Typed, Clean>): ApiForm<Typed, Clean> {
  const toast = useToast();
  const form = useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function showRefusal(error: unknown): void {
    const fields = Object.entries(asFailure(error)?.fields ?? {}) as [
      Path<Typed>,
      string,
    ][];
    const shown = fields.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of shown) {
      form.setError(name, { message }, { shouldFocus: true });
    }
    if (shown.length === 0) {
      toast.failure(error);
    }
  }

  const submit = form.handleSubmit(async values => {
    try {
      await save(values);
      form.reset(form.getValues());
    } catch (error) {
      showRefusal(error);
    }
  });
  return { ...form, submit: () => submit() };
}
