import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getCountry, getTimeZone } from 'react-native-localize';
import type { Device } from '../Device';
import { DateTimeDialogs } from './DateTimeDialogs';
import { DateTimeSheet } from './DateTimeSheet';
import { files } from './files';
import { HostedPage } from './HostedPage';
import { keychain } from './keychain';
import { locate } from './locate';
import { onNetworkChange } from './onNetworkChange';
import { PdfView } from './PdfView';
import { createPermissions } from './permissions';
import { pickPhotos } from './pickPhotos';
import { PinMap } from './PinMap';
import { Scanner } from './Scanner';

export function createNativeDevice(googleMapsApiKey?: string): Device {
  const isIos = Platform.OS === 'ios';
  return {
    Scanner,
    // Android's map is Google's, which crashes without a key. Apple's needs none.
    Map: isIos || googleMapsApiKey ? PinMap : null,
    HostedPage,
    PdfView,
    DateTimePicker: isIos ? DateTimeSheet : DateTimeDialogs,
    keychain,
    storage: createAsyncStorage('liftlane'),
    permissions: createPermissions(),
    files,
    region: { country: getCountry(), timezone: getTimeZone() },
    onNetworkChange,
    locate,
    pickPhotos,
  };
}
