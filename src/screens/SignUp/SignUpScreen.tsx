import { registrationSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  NameField,
  NewPasswordField,
  PhoneField,
} from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { VisitorFrame } from '../../components/VisitorFrame';
import { useDevice } from '../../device/DeviceContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { enterApp, useSignUpMutation } from '../../services/accounts';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { region } = useDevice();
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    schema: registrationSchema,
    defaultValues: {
      name: '',
      email: '',
      phone: '',
      password: '',
      phoneRegion: region.country,
    },
    save: async registration =>
      dispatch(enterApp(await signUp(registration).unwrap())),
  });

  return (
    <VisitorFrame title={t('signUp.title')}>
      <Form form={form}>
        <NameField next="email" />
        <EmailField next="phone" />
        <PhoneField next="password" />
        <NewPasswordField label={t('form.password')} />
        <SubmitButton label={t('signUp.submit')} />
      </Form>
    </VisitorFrame>
  );
}
