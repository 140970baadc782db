import type { OperatedGarage } from '@liftlane/core/api/garages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { GarageHeading } from '../../components/GarageHeading';
import { Pair } from '../../components/Pair';

export function OperatedGarageCard({
  garage,
}: {
  garage: OperatedGarage;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: garageId, counts } = garage;
  return (
    <Card>
      <GarageHeading garage={garage} />
      <Fact
        icon="location-outline"
        text={`${garage.address}, ${garage.city}`}
      />
      <Fact
        icon="car-outline"
        text={t('admin.parked', { count: counts.parked })}
      />
      <Pair>
        <Chip
          icon="car-sport-outline"
          label={t('desk.title')}
          onPress={() =>
            navigate('Desk', {
              garageId,
              view: counts.needAttention > 0 ? 'attention' : 'parked',
            })
          }
        />
        <Chip
          icon="settings-outline"
          label={t('admin.manage')}
          onPress={() => navigate('ManageGarage', { garageId })}
        />
      </Pair>
    </Card>
  );
}
