import { stayEndingSchema } from '@liftlane/core/api/desk';
import { formatMoney } from '@liftlane/core/money';
import { isOpen } from '@liftlane/core/stay';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { ReasonField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { Hint } from '../../components/Hint';
import { useApiForm } from '../../hooks/useApiForm';
import { useRunningQuote } from '../../hooks/useRunningQuote';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useEndStayMutation } from '../../services/desk';

export function EndStayScreen({
  navigation,
  route,
}: ScreenProps<'EndStay'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { stay } = route.params;
  const [endStay] = useEndStayMutation();
  const form = useApiForm({
    schema: stayEndingSchema,
    // A car whose entry was never confirmed may never have come in.
    defaultValues: {
      resolution: stay.status === 'pending_entry' ? 'waive' : 'charge',
      reason: '',
    },
    async save(ending) {
      const ended = await endStay({ ...ending, id: stay.id }).unwrap();
      const report = isOpen(ended) ? toast.problem : toast.success;
      report(t('endStay.result', { context: ended.status }));
      navigation.goBack();
    },
  });
  const statedEnd = useWatch({ control: form.control, name: 'endedAt' });
  const { totalCents } = useRunningQuote({
    ...stay,
    endedAt: statedEnd ?? stay.endedAt,
  });
  const isPaid = stay.status === 'paid';

  return (
    <FormFrame
      form={form}
      title={t('endStay.title')}
      submitLabel={t('endStay.submit')}
    >
      <Hint variant="body">
        {t(isPaid ? 'endStay.paidIntro' : 'endStay.intro', {
          plate: stay.plate,
        })}
      </Hint>
      {!isPaid && stay.leftAt === null && (
        <DateField
          name="endedAt"
          mode="datetime"
          label={t('endStay.time')}
          hint={t('endStay.timeHint')}
          placeholder={t(stay.endedAt ? 'endStay.whenStopped' : 'endStay.now')}
          minimum={new Date(stay.startedAt)}
        />
      )}
      {!isPaid && (
        <ChoiceField
          name="resolution"
          label={t('endStay.resolution')}
          options={[
            {
              value: 'charge',
              icon: 'card',
              title: t('endStay.charge', {
                total: formatMoney(totalCents, stay.currency),
              }),
              detail: t('endStay.chargeDetail'),
            },
            { value: 'waive', icon: 'gift', title: t('endStay.waive') },
          ]}
        />
      )}
      <ReasonField />
    </FormFrame>
  );
}
