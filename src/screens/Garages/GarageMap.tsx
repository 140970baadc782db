import type { Page, Position } from '@liftlane/core/api/fields';
import type { GarageListing } from '@liftlane/core/api/garages';
import { memo, type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { SHEET_OVERLAP, styles } from './styles';

const GARAGES_IN_VIEW = 5;
const SHARE_OF_SCREEN = 0.3;

interface Props {
  pages?: Page<GarageListing>[];
  driver?: Position;
  selected?: GarageListing;
  onSelect: (id?: string) => void;
}

export const GarageMap = memo(function GarageMap({
  pages,
  driver,
  selected,
  onSelect,
}: Props): ReactElement | null {
  const { Map: PinMap } = useDevice();
  const { height } = useWindowDimensions();

  const pins = useMemo(
    () =>
      (pages ?? [])
        .flatMap(page => page.items)
        .map(({ id, name, lat, lon }) => ({ id, title: name, lat, lon })),
    [pages],
  );
  const focus = useMemo(() => {
    const garages = selected ? [selected] : pins.slice(0, GARAGES_IN_VIEW);
    return driver ? [driver, ...garages] : garages;
  }, [driver, pins, selected]);

  return (
    PinMap && (
      <View style={[styles.map, { height: height * SHARE_OF_SCREEN }]}>
        <PinMap
          pins={pins}
          focus={focus}
          driver={driver}
          selectedPinId={selected?.id}
          bottomInset={SHEET_OVERLAP}
          onPinPress={onSelect}
          onMapPress={() => onSelect(undefined)}
        />
      </View>
    )
  );
});
