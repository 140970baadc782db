import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Hint } from '../../components/Hint';
import { Loaded } from '../../components/Loaded';
import { ScrollFrame } from '../../components/ScrollFrame';
import { useChoice } from '../../hooks/useChoice';
import type { ScreenProps } from '../../navigation/routes';
import { useVehiclesQuery } from '../../services/vehicles';
import { describeVehicle } from '../../utils/describeVehicle';

export function VehiclePickScreen({
  navigation,
  route,
}: ScreenProps<'VehiclePick'>): ReactElement {
  const { t } = useTranslation();
  const query = useVehiclesQuery();
  const [chosen, choose] = useChoice(query.data, query.data?.[0]);
  const addVehicle = {
    label: t('vehicle.add'),
    onPress: () => navigation.navigate('VehicleForm', {}),
  };
  const nextStep = chosen
    ? {
        label: t('common.continue'),
        onPress: () =>
          navigation.navigate('CheckInConfirm', {
            ...route.params,
            vehicle: chosen,
          }),
      }
    : addVehicle;

  return (
    <ScrollFrame
      title={t('checkIn.pickTitle')}
      footer={query.data && <Button {...nextStep} />}
    >
      <Loaded query={query}>
        {vehicles =>
          vehicles.length === 0 ? (
            <Blank
              icon="car-outline"
              title={t('checkIn.noVehicle')}
              hint={t('checkIn.noRescan')}
            />
          ) : (
            <>
              <Hint variant="body">
                {t('checkIn.pickIntro', { garage: route.params.garage.name })}
              </Hint>
              {vehicles.map(vehicle => (
                <Choice
                  key={vehicle.id}
                  icon="car"
                  title={vehicle.plate}
                  detail={describeVehicle(t, vehicle)}
                  isChosen={vehicle === chosen}
                  onPress={() => choose(vehicle.id)}
                />
              ))}
              <Button look="plain" icon="add" {...addVehicle} />
            </>
          )
        }
      </Loaded>
    </ScrollFrame>
  );
}
