import {
  type GarageListing,
  MAX_SEARCH_LENGTH,
} from '@liftlane/core/api/garages';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Frame } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { SessionCard } from '../../components/SessionCard/SessionCard';
import { StayLengthChoice } from '../../components/StayLengthChoice';
import { useDevice } from '../../device/DeviceContext';
import { useCurrentSession } from '../../hooks/useCurrentSession';
import { useGaragesInfiniteQuery } from '../../services/garages';
import { GarageMap } from './GarageMap';
import { GarageRow } from './GarageRow';
import { styles } from './styles';
import { useDriverPosition } from './useDriverPosition';

export function GaragesTab(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const session = useCurrentSession();
  const { position, isDenied, locate } = useDriverPosition();
  const [search, setSearch] = useState('');
  const [stayMinutes, setStayMinutes] = useState<number>();
  const [selectedId, setSelectedId] = useState<string>();
  const list = useRef<FlatList<GarageListing>>(null);
  const sheetTop = useRef(0);

  const garages = useGaragesInfiniteQuery({
    ...position,
    q: search,
    stayMinutes,
  });
  const pages = garages.data?.pages;
  const selected = pages
    ?.flatMap(page => page.items)
    .find(({ id }) => id === selectedId);

  function showOnMap(id: string): void {
    setSelectedId(id);
    list.current?.scrollToOffset({ offset: 0 });
  }

  function renderRow(garage: GarageListing): ReactElement {
    return (
      <GarageRow
        garage={garage}
        stayMinutes={stayMinutes}
        isPriced={garages.currentData !== undefined}
        isSelected={garage === selected}
        onShowOnMap={device.Map ? showOnMap : undefined}
      />
    );
  }

  const header = (
    <View>
      {session && (
        <View style={styles.session}>
          <SessionCard session={session} />
        </View>
      )}
      <GarageMap
        pages={pages}
        driver={position}
        selected={selected}
        onSelect={setSelectedId}
      />
      <View
        style={styles.sheet}
        onLayout={({ nativeEvent }) => {
          sheetTop.current = nativeEvent.layout.y;
        }}
      >
        {selected && renderRow(selected)}
        {isDenied && (
          <Notice
            tone="caution"
            text={t('garages.locationOff')}
            action={{
              label: t('common.openSettings'),
              onPress: device.permissions.openSettings,
            }}
          />
        )}
        <SearchBox
          label={t('garages.search')}
          maxLength={MAX_SEARCH_LENGTH}
          onSearch={setSearch}
          onFocus={() =>
            list.current?.scrollToOffset({ offset: sheetTop.current })
          }
        />
        <AppText variant="label">{t('garages.howLong')}</AppText>
        <StayLengthChoice minutes={stayMinutes} onChange={setStayMinutes} />
      </View>
    </View>
  );

  return (
    <Frame title={t('tabs.Garages')}>
      <PagedList
        ref={list}
        query={garages}
        header={header}
        renderItem={renderRow}
        onRefresh={locate}
        empty={
          search
            ? {
                icon: 'search-outline',
                title: t('garages.noMatch', { search }),
                hint: t('garages.noMatchHint'),
              }
            : {
                icon: 'business-outline',
                title: t('garages.none'),
                hint: t('garages.noneHint'),
              }
        }
      />
    </Frame>
  );
}
