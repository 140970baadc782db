import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Frame } from '../../components/Frame';
import { PagedList } from '../../components/PagedList';
import { useHistoryInfiniteQuery } from '../../services/sessions';
import { StayCard } from './StayCard';

export function HistoryTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistoryInfiniteQuery();
  return (
    <Frame title={t('tabs.History')}>
      <PagedList
        query={history}
        renderItem={session => <StayCard session={session} />}
        empty={{
          icon: 'receipt-outline',
          title: t('history.none'),
          hint: t('history.noneHint'),
          action: {
            label: t('history.findGarage'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Garages' }),
          },
        }}
      />
    </Frame>
  );
}
