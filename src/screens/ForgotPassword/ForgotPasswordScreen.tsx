import { resetRequestSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Hint } from '../../components/Hint';
import { VisitorFrame } from '../../components/VisitorFrame';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestResetCodeMutation } from '../../services/accounts';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const [requestCode] = useRequestResetCodeMutation();
  const form = useApiForm({
    schema: resetRequestSchema,
    defaultValues: route.params,
    async save(request) {
      await requestCode(request).unwrap();
      navigation.navigate('ResetPassword', request);
    },
  });

  return (
    <VisitorFrame title={t('reset.forgot')}>
      <Hint variant="body">{t('reset.intro')}</Hint>
      <Form form={form}>
        <EmailField submits />
        <SubmitButton label={t('reset.sendCode')} />
      </Form>
    </VisitorFrame>
  );
}
