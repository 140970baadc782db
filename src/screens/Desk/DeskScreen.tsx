import {
  deskQuerySchema,
  type DeskQuery,
  MAX_PLATE_SEARCH_LENGTH,
} from '@liftlane/core/api/desk';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '../../components/ChipChoice';
import { Frame } from '../../components/Frame';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { useLivePolling } from '../../hooks/useLivePolling';
import type { ScreenProps } from '../../navigation/routes';
import { useDeskStaysInfiniteQuery } from '../../services/desk';
import { DeskStayCard } from './DeskStayCard';
import { styles } from './styles';

const VIEWS = deskQuerySchema.shape.view.unwrap().options;

export function DeskScreen({
  navigation,
  route,
}: ScreenProps<'Desk'>): ReactElement {
  const { t } = useTranslation();
  const { garageId } = route.params;
  const [view, setView] = useState<DeskQuery['view']>(route.params.view);
  const [plate, setPlate] = useState('');
  const stays = useDeskStaysInfiniteQuery(
    { garageId, view, plate },
    useLivePolling(),
  );

  return (
    <Frame
      title={t('desk.title')}
      action={{
        icon: 'lock-open-outline',
        label: t('openGate.title'),
        onPress: () => navigation.navigate('OpenGate', { garageId }),
      }}
    >
      <PagedList
        query={{ ...stays, data: stays.currentData }}
        header={
          <View style={styles.filters}>
            <ChipChoice
              label={t('desk.show')}
              options={VIEWS}
              labelOf={option => t(`desk.view.${option}`)}
              chosen={view}
              onChoose={setView}
            />
            <SearchBox
              label={t(
                view === 'past' ? 'desk.searchWholePlate' : 'desk.searchPlate',
              )}
              maxLength={MAX_PLATE_SEARCH_LENGTH}
              onSearch={setPlate}
            />
          </View>
        }
        renderItem={stay => <DeskStayCard stay={stay} />}
        empty={
          plate
            ? { icon: 'search-outline', title: t('desk.noMatch', { plate }) }
            : { icon: 'car-sport-outline', title: t(`desk.none.${view}`) }
        }
      />
    </Frame>
  );
}
