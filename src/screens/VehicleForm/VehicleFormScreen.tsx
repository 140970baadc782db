import { vehicleInputSchema } from '@liftlane/core/api/vehicles';
import { MS_PER_MINUTE } from '@liftlane/core/duration';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirmation';
import { DateField } from '../../components/form/DateField';
import { Pair } from '../../components/Pair';
import { FormFrame } from '../../components/form/FormFrame';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/routes';
import {
  useRemoveVehicleMutation,
  useSaveVehicleMutation,
} from '../../services/vehicles';

const NEW_VEHICLE = {
  plate: '',
  region: '',
  make: '',
  model: '',
  colour: '',
  isRental: false,
  rentalEndsAt: null,
  autoDelete: false,
};

export function VehicleFormScreen({
  navigation,
  route,
}: ScreenProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  const { vehicle } = route.params;
  const confirm = useConfirm();
  const now = new Date(useServerTime(MS_PER_MINUTE));
  const [saveVehicle] = useSaveVehicleMutation();
  const [removeVehicle] = useRemoveVehicleMutation();
  const form = useApiForm({
    schema: vehicleInputSchema,
    defaultValues: vehicle ?? NEW_VEHICLE,
    save: input =>
      saveVehicle({ ...input, id: vehicle?.id })
        .unwrap()
        .then(navigation.goBack),
  });
  const isRental = useWatch({ control: form.control, name: 'isRental' });

  function askToDelete(id: string, plate: string): void {
    confirm({
      title: t('vehicle.deleteTitle', { plate }),
      consequence: t('vehicle.deleteConsequence'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        form.reset();
        return removeVehicle(id).unwrap().then(navigation.goBack);
      },
    });
  }

  return (
    <FormFrame
      form={form}
      title={t(vehicle ? 'vehicle.editTitle' : 'vehicle.newTitle')}
    >
      <TextField
        name="plate"
        label={t('vehicle.plate')}
        autoCapitalize="characters"
        next="region"
      />
      <TextField
        name="region"
        label={t('vehicle.region')}
        hint={t('vehicle.regionHint')}
        autoCapitalize="words"
        next="make"
      />
      <Pair>
        <TextField
          name="make"
          label={t('vehicle.make')}
          placeholder={t('form.optional')}
          autoCapitalize="words"
          next="model"
        />
        <TextField
          name="model"
          label={t('vehicle.model')}
          placeholder={t('form.optional')}
          autoCapitalize="words"
          next="colour"
        />
      </Pair>
      <TextField
        name="colour"
        label={t('vehicle.colour')}
        placeholder={t('form.optional')}
      />
      <SwitchField name="isRental" label={t('vehicle.rental')} />
      {isRental && (
        <>
          <DateField
            name="rentalEndsAt"
            mode="datetime"
            label={t('vehicle.rentalEnds')}
            minimum={now}
          />
          <SwitchField
            name="autoDelete"
            label={t('vehicle.autoDelete')}
            hint={t('vehicle.deleteConsequence')}
          />
        </>
      )}
      {vehicle && (
        <Button
          look="plain"
          icon="trash-outline"
          label={t('vehicle.delete')}
          onPress={() => askToDelete(vehicle.id, vehicle.plate)}
        />
      )}
    </FormFrame>
  );
}
