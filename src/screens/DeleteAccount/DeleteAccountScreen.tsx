import { accountDeletionSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useToast } from '../../hooks/useToast';
import { signedOut } from '../../redux/signInSlice';
import { useDeleteMeMutation } from '../../services/accounts';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [deleteMe] = useDeleteMeMutation();
  const form = useApiForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    async save(confirmation) {
      await deleteMe(confirmation).unwrap();
      toast.success(t('deletion.done'));
      dispatch(signedOut());
    },
  });

  return (
    <FormFrame
      form={form}
      title={t('deletion.title')}
      submitLabel={t('deletion.submit')}
    >
      <Notice tone="failure" text={t('deletion.warning')} />
      <Hint variant="body">{t('deletion.consequence')}</Hint>
      <PasswordField />
    </FormFrame>
  );
}
