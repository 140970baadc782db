import { passwordResetSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CodeField, NewPasswordField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Hint } from '../../components/Hint';
import { VisitorFrame } from '../../components/VisitorFrame';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { ScreenProps } from '../../navigation/routes';
import { enterApp, useResetPasswordMutation } from '../../services/accounts';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useApiForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', password: '' },
    save: async reset =>
      dispatch(enterApp(await resetPassword(reset).unwrap())),
  });

  return (
    <VisitorFrame title={t('reset.title')}>
      <Hint variant="body">{t('reset.sent', { email })}</Hint>
      <Form form={form}>
        <CodeField next="password" />
        <NewPasswordField />
        <SubmitButton label={t('reset.submit')} />
      </Form>
      <Button
        look="plain"
        label={t('reset.noCode')}
        onPress={navigation.goBack}
      />
    </VisitorFrame>
  );
}
