import { refundRequestSchema } from '@liftlane/core/api/desk';
import { formatMoney, toDecimalText } from '@liftlane/core/money';
import { typedPrice } from '@liftlane/core/typed';
import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { TextField } from '../../components/form/TextField';
import { Hint } from '../../components/Hint';
import { useApiForm } from '../../hooks/useApiForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useRefundMutation } from '../../services/desk';
import { asFailure } from '../../services/failure';

export function RefundScreen({
  navigation,
  route,
}: ScreenProps<'Refund'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { invoice } = route.params;
  const { currency } = invoice;
  const leftCents = invoice.creditNotes.reduce(
    (left, note) => left - note.totalCents,
    invoice.totalCents,
  );
  const [refund] = useRefundMutation();
  const form = useApiForm({
    schema: refundRequestSchema.extend({
      amountCents: typedPrice(currency).pipe(
        refundRequestSchema.shape.amountCents,
      ),
    }),
    // The id stays for the life of the form, so sending it again after a lost reply refunds nothing more.
    defaultValues: {
      requestId: nanoid(),
      amountCents: toDecimalText(leftCents, currency),
      reason: '',
    },
    async save(request) {
      const { error } = await refund({ ...request, invoiceId: invoice.id });
      if (asFailure(error)?.code === 'refund_declined') {
        form.setValue('requestId', nanoid());
      }
      if (error) {
        throw error;
      }
      toast.success(t('refund.done'));
      navigation.goBack();
    },
  });

  return (
    <FormFrame
      form={form}
      title={t('refund.title')}
      submitLabel={t('refund.submit')}
    >
      <Hint variant="body">
        {t('refund.intro', {
          card: invoice.cardLabel ?? '',
          name: invoice.driverName,
        })}
      </Hint>
      <TextField
        name="amountCents"
        label={t('refund.amount')}
        hint={t('refund.limit', { total: formatMoney(leftCents, currency) })}
        inputMode="decimal"
        next="reason"
      />
      <ReasonField />
    </FormFrame>
  );
}
