import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { TextField } from '../../components/form/TextField';
import { Hint } from '../../components/Hint';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';
import { PlaceField } from './PlaceField';
import { useGarageForm } from './useGarageForm';

export function GarageFormScreen(
  props: ScreenProps<'GarageForm'>,
): ReactElement {
  const { t } = useTranslation();
  const form = useGarageForm(props);
  const isNew = !props.route.params.garage;
  const optional = t('form.optional');

  return (
    <FormFrame
      form={form}
      title={t(isNew ? 'garageForm.newTitle' : 'garageForm.title')}
      submitLabel={t(isNew ? 'garageForm.next' : 'common.save')}
    >
      <TextField
        name="name"
        label={t('garageForm.name')}
        autoCapitalize="words"
        next="address"
      />
      <TextField
        name="address"
        label={t('garageForm.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        next="city"
      />
      <TextField
        name="city"
        label={t('garageForm.city')}
        autoCapitalize="words"
        next="helpPhone"
      />
      <PhoneField
        name="helpPhone"
        label={t('garageForm.helpPhone')}
        hint={t('garageForm.helpPhoneHint')}
      />
      <PlaceField
        name="position"
        label={t('garageForm.position')}
        hint={t('garageForm.positionHint')}
      />
      <TextField
        name="timezone"
        label={t('garageForm.timezone')}
        hint={t('garageForm.timezoneHint')}
        autoCapitalize="none"
        next="capacityNote"
      />
      <TextField
        name="capacityNote"
        label={t('garageForm.capacityNote')}
        placeholder={optional}
        autoCorrect
        next="heightLimitCm"
      />
      <TextField
        name="heightLimitCm"
        label={t('garageForm.heightLimit')}
        hint={t('garageForm.heightLimitHint')}
        placeholder={optional}
        autoCapitalize="none"
        next="sellerName"
      />

      <Section title={t('garageForm.seller')}>
        <Hint>{t('garageForm.sellerHint')}</Hint>
      </Section>
      <TextField
        name="sellerName"
        label={t('garageForm.sellerName')}
        placeholder={optional}
        autoCapitalize="words"
        next="sellerAddress"
      />
      <TextField
        name="sellerAddress"
        label={t('garageForm.sellerAddress')}
        placeholder={optional}
        autoCapitalize="words"
        next="sellerTaxId"
      />
      <TextField
        name="sellerTaxId"
        label={t('garageForm.sellerTaxId')}
        placeholder={optional}
        autoCapitalize="characters"
      />
    </FormFrame>
  );
}
