import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFrame } from '../../components/form/FormFrame';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Pair } from '../../components/Pair';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { useEditGarageMutation } from '../../services/operatedGarages';
import { SampleStays } from './SampleStays';
import { SpecialFields } from './SpecialFields';
import { TierFields } from './TierFields';
import { BLANK_TIER, toTypedRates, typedRatesSchema } from './typedRates';

export function RatesFormScreen({
  navigation,
  route,
}: ScreenProps<'RatesForm'>): ReactElement {
  const { t } = useTranslation();
  const { garage, isNew } = route.params;
  const [editGarage] = useEditGarageMutation();
  const form = useApiForm({
    schema: typedRatesSchema,
    defaultValues: {
      ...toTypedRates(garage.rates),
      ...(isNew && { tiers: [BLANK_TIER], dailyMaxCents: '' }),
    },
    async save(rates) {
      await editGarage({
        id: garage.id,
        rates,
        ...(isNew && { active: true }),
      }).unwrap();
      navigation.popTo('ManageGarage', { garageId: garage.id });
    },
  });

  return (
    <FormFrame
      form={form}
      title={t('rates.title')}
      submitLabel={t(isNew ? 'ratesForm.finish' : 'common.save')}
    >
      <Pair>
        <TextField
          name="currency"
          label={t('ratesForm.currency')}
          autoCapitalize="characters"
          next="taxPercent"
        />
        <TextField
          name="taxPercent"
          label={t('ratesForm.taxPercent')}
          inputMode="decimal"
          next="dailyMaxCents"
        />
      </Pair>
      <SwitchField name="taxIncluded" label={t('ratesForm.taxIncluded')} />
      <TextField
        name="dailyMaxCents"
        label={t('rates.dailyMax')}
        hint={t('ratesForm.dailyMaxHint')}
        inputMode="decimal"
      />
      <TierFields />
      <SampleStays />
      <SpecialFields />
    </FormFrame>
  );
}
