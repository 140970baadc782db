import { passwordChangeSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField, PasswordField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { Hint } from '../../components/Hint';
import { useApiForm } from '../../hooks/useApiForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useReplacePasswordMutation } from '../../services/accounts';

export function NewPasswordScreen({
  navigation,
}: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [replacePassword] = useReplacePasswordMutation();
  const form = useApiForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async save(change) {
      await replacePassword(change).unwrap();
      toast.success(t('newPassword.changed'));
      navigation.goBack();
    },
  });

  return (
    <FormFrame form={form} title={t('newPassword.title')}>
      <Hint variant="body">{t('newPassword.intro')}</Hint>
      <PasswordField
        name="currentPassword"
        label={t('newPassword.current')}
        next="password"
      />
      <NewPasswordField />
    </FormFrame>
  );
}
