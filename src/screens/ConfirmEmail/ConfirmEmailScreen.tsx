import { emailConfirmationSchema } from '@liftlane/core/api/accounts';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import {
  useConfirmEmailMutation,
  useRequestEmailCodeMutation,
} from '../../services/accounts';
import { describeFailure } from '../../services/failure';

export function ConfirmEmailScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [requestCode, codeRequest] = useRequestEmailCodeMutation();
  const [confirmEmail] = useConfirmEmailMutation();
  const form = useApiForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    async save(confirmation) {
      await confirmEmail(confirmation).unwrap();
      toast.success(t('receipts.confirmed'));
      navigation.goBack();
    },
  });

  useEffect(() => {
    requestCode();
  }, [requestCode]);

  return (
    <FormFrame
      form={form}
      title={t('receipts.title')}
      submitLabel={t('receipts.confirm')}
    >
      <Hint variant="body">
        {t('receipts.intro', { email: route.params.email })}
      </Hint>
      {codeRequest.error && (
        <Notice tone="failure" text={describeFailure(t, codeRequest.error)} />
      )}
      <CodeField submits />
      <Button
        look="plain"
        label={t('receipts.sendAgain')}
        isBusy={codeRequest.isLoading}
        onPress={requestCode}
      />
    </FormFrame>
  );
}
