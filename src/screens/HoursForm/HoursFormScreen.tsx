import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFrame } from '../../components/form/FormFrame';
import { Hint } from '../../components/Hint';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { useEditGarageMutation } from '../../services/operatedGarages';
import { WEEK } from '../../utils/times';
import { CopyDaySheet } from './CopyDaySheet';
import { DayEditor } from './DayEditor';
import { toTypedWeek, weekSchema } from './week';

export function HoursFormScreen({
  navigation,
  route,
}: ScreenProps<'HoursForm'>): ReactElement {
  const { t } = useTranslation();
  const { garage, isNew } = route.params;
  const [editGarage] = useEditGarageMutation();
  const [copyFrom, setCopyFrom] = useState<number>();
  const form = useApiForm({
    schema: weekSchema,
    defaultValues: toTypedWeek(garage.hours),
    async save(hours) {
      await editGarage({ id: garage.id, hours }).unwrap();
      if (isNew) {
        navigation.replace('RatesForm', route.params);
      } else {
        navigation.goBack();
      }
    },
  });

  function copyDay(from: number, weekdays: number[]): void {
    const source = form.getValues(`days.${from}`);
    const days = form
      .getValues('days')
      .map((day, weekday) => (weekdays.includes(weekday) ? source : day));
    form.reset({ days }, { keepDefaultValues: true });
    setCopyFrom(undefined);
  }

  return (
    <FormFrame
      form={form}
      title={t('hours.title')}
      submitLabel={t(isNew ? 'hoursForm.next' : 'common.save')}
    >
      <Hint>{t('hoursForm.intro')}</Hint>
      {WEEK.map(weekday => (
        <DayEditor
          key={weekday}
          weekday={weekday}
          onCopy={() => setCopyFrom(weekday)}
        />
      ))}
      {copyFrom !== undefined && (
        <CopyDaySheet
          from={copyFrom}
          onCopy={weekdays => copyDay(copyFrom, weekdays)}
          onClose={() => setCopyFrom(undefined)}
        />
      )}
    </FormFrame>
  );
}
