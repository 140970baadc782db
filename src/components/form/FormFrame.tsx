import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirmation';
import { ScrollFrame } from '../ScrollFrame';
import type { TopBarProps } from '../TopBar';
import { Form, type FormProps } from './Form';
import { SubmitButton } from './SubmitButton';

interface Props<Typed extends FieldValues, Clean>
  extends FormProps<Typed, Clean>, TopBarProps {
  submitLabel?: string;
}

/** A form's screen, with its button pinned. It asks before Back throws away what was typed. */
export function FormFrame<Typed extends FieldValues, Clean>({
  form,
  submitLabel,
  ...frame
}: Props<Typed, Clean>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    confirm({
      title: t('form.discardTitle'),
      consequence: t('form.discardConsequence'),
      confirmLabel: t('form.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  return (
    <Form form={form}>
      <ScrollFrame
        {...frame}
        footer={<SubmitButton label={submitLabel ?? t('common.save')} />}
      />
    </Form>
  );
}
