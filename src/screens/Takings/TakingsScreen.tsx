import { type Period, periodSchema } from '@liftlane/core/api/takings';
import { MS_PER_MINUTE } from '@liftlane/core/duration';
import { wallClock } from '@liftlane/core/localTime';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { ChipChoice } from '../../components/ChipChoice';
import { DateField } from '../../components/form/DateField';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Loaded } from '../../components/Loaded';
import { Pair } from '../../components/Pair';
import { ScrollFrame } from '../../components/ScrollFrame';
import { useDevice } from '../../device/DeviceContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/routes';
import { useTakingsQuery } from '../../services/desk';
import { useDownloadMutation } from '../../services/downloads';
import { namedPeriod, PERIOD_NAMES } from './periods';
import { TakingsCard } from './TakingsCard';

export function TakingsScreen({ route }: ScreenProps<'Takings'>): ReactElement {
  const { t } = useTranslation();
  const { garage } = route.params;
  const { files } = useDevice();
  const [download] = useDownloadMutation();
  const today = wallClock(
    useServerTime(MS_PER_MINUTE),
    garage.utcOffsetMinutes,
  );

  async function shareCsv(period: Period): Promise<void> {
    const path = `/admin/garages/${garage.id}/takings.csv?from=${period.from}&to=${period.to}`;
    await files.share(
      await download({
        path,
        fileName: `takings-${period.from}-to-${period.to}.csv`,
      }).unwrap(),
    );
  }

  const form = useApiForm({
    schema: periodSchema,
    defaultValues: namedPeriod('week', today),
    save: shareCsv,
  });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const query = useTakingsQuery({ garageId: garage.id, from, to });
  const chosenName = PERIOD_NAMES.find(name => {
    const period = namedPeriod(name, today);
    return period.from === from && period.to === to;
  });

  return (
    <Form form={form}>
      <ScrollFrame
        title={t('takings.title')}
        footer={<SubmitButton label={t('takings.shareCsv')} />}
      >
        <ChipChoice
          label={t('takings.period')}
          options={PERIOD_NAMES}
          labelOf={name => t(`takings.periods.${name}`)}
          chosen={chosenName}
          onChoose={name => form.reset(namedPeriod(name, today))}
        />
        <Pair>
          <DateField name="from" mode="date" label={t('takings.from')} />
          <DateField name="to" mode="date" label={t('takings.to')} />
        </Pair>
        <Loaded query={{ ...query, data: query.currentData }} skeletonCards={2}>
          {byCurrency =>
            byCurrency.length === 0 ? (
              <Blank icon="bar-chart-outline" title={t('takings.none')} />
            ) : (
              byCurrency.map(takings => (
                <TakingsCard key={takings.currency} takings={takings} />
              ))
            )
          }
        </Loaded>
      </ScrollFrame>
    </Form>
  );
}
