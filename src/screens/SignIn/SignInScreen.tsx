import { credentialsSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { VisitorFrame } from '../../components/VisitorFrame';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { ScreenProps } from '../../navigation/routes';
import { enterApp, useSignInMutation } from '../../services/accounts';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    save: async credentials =>
      dispatch(enterApp(await signIn(credentials).unwrap())),
  });

  return (
    <VisitorFrame title={t('signIn.title')}>
      <Form form={form}>
        <EmailField next="password" />
        <PasswordField submits />
        <SubmitButton label={t('signIn.submit')} />
      </Form>
      <Button
        look="plain"
        label={t('reset.forgot')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
      />
    </VisitorFrame>
  );
}
