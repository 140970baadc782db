import { profileChangeSchema } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField, PhoneField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { useDevice } from '../../device/DeviceContext';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { useEditMeMutation } from '../../services/accounts';

export function EditAccountScreen({
  navigation,
  route,
}: ScreenProps<'EditAccount'>): ReactElement {
  const { t } = useTranslation();
  const { region } = useDevice();
  const [editMe] = useEditMeMutation();
  const form = useApiForm({
    schema: profileChangeSchema,
    defaultValues: { ...route.params, phoneRegion: region.country },
    save: change => editMe(change).unwrap().then(navigation.goBack),
  });

  return (
    <FormFrame form={form} title={t('profile.nameAndPhone')}>
      <NameField hint={t('profile.nameHint')} next="phone" />
      <PhoneField submits />
    </FormFrame>
  );
}
