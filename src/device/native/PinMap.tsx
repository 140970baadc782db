import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, Marker } from 'react-native-maps';
import { colors } from '../../constants/theme';
import type { MapProps } from '../Device';
import { regionAround } from './regionAround';

export function PinMap({
  pins,
  selectedPinId,
  driver,
  focus,
  bottomInset = 0,
  onPinPress,
  onMapPress,
}: MapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const region = regionAround(focus);
    if (isReady && region) {
      map.current?.animateToRegion(region);
    }
  }, [isReady, focus]);

  function reportPress({ nativeEvent }: MapPressEvent): void {
    // Android also reports a press on a pin as a press on the map.
    if (nativeEvent.action !== 'marker-press') {
      const { latitude, longitude } = nativeEvent.coordinate;
      onMapPress?.({ lat: latitude, lon: longitude });
    }
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionAround(focus)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      showsUserLocation={driver !== undefined}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      userInterfaceStyle="light"
      onMapReady={() => setIsReady(true)}
      onPress={reportPress}
    >
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          title={pin.title}
          pinColor={pin.id === selectedPinId ? colors.accent : colors.brand}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
