import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Frame } from '../../components/Frame';
import { PagedList } from '../../components/PagedList';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useOperatedGaragesInfiniteQuery } from '../../services/operatedGarages';
import { OperatedGarageCard } from './OperatedGarageCard';

export function AdminTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const garages = useOperatedGaragesInfiniteQuery();
  useRefreshOnFocus(garages);
  const addGarage = (): void => navigation.navigate('GarageForm', {});

  return (
    <Frame
      title={t('admin.title')}
      action={{ icon: 'add', label: t('admin.addGarage'), onPress: addGarage }}
    >
      <PagedList
        query={garages}
        renderItem={garage => <OperatedGarageCard garage={garage} />}
        empty={{
          icon: 'business-outline',
          title: t('admin.none'),
          hint: t('admin.noneHint'),
          action: { label: t('admin.addFirst'), onPress: addGarage },
        }}
      />
    </Frame>
  );
}
