import { gateInputSchema } from '@liftlane/core/api/gates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormFrame } from '../../components/form/FormFrame';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { useAddGateMutation, useEditGateMutation } from '../../services/gates';

export function GateFormScreen({
  navigation,
  route,
}: ScreenProps<'GateForm'>): ReactElement {
  const { t } = useTranslation();
  const { garageId, gate } = route.params;
  const [addGate] = useAddGateMutation();
  const [editGate] = useEditGateMutation();
  const form = useApiForm({
    schema: gateInputSchema,
    defaultValues: gate ?? {
      name: '',
      controllerId: '',
      hasVehicleSensor: false,
    },
    save: input =>
      (gate
        ? editGate({ ...input, id: gate.id })
        : addGate({ ...input, garageId })
      )
        .unwrap()
        .then(navigation.goBack),
  });

  return (
    <FormFrame
      form={form}
      title={t(gate ? 'gates.editTitle' : 'gates.newTitle')}
    >
      <TextField
        name="name"
        label={t('gates.name')}
        placeholder={t('gates.nameExample')}
        next="controllerId"
      />
      <TextField
        name="controllerId"
        label={t('gates.controllerId')}
        hint={t('gates.controllerIdHint')}
        autoCapitalize="none"
      />
      <ChoiceField
        name="direction"
        label={t('gates.directionLabel')}
        options={[
          { value: 'entry', icon: 'enter', title: t('gates.direction.entry') },
          { value: 'exit', icon: 'exit', title: t('gates.direction.exit') },
        ]}
      />
      <SwitchField
        name="hasVehicleSensor"
        label={t('gates.sensor')}
        hint={t('gates.sensorHint')}
      />
      {gate && (
        <SwitchField
          name="active"
          label={t('admin.active')}
          hint={t('gates.activeHint')}
        />
      )}
    </FormFrame>
  );
}
