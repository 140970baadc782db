import {
  API_URL,
  GOOGLE_MAPS_API_KEY,
  PRIVACY_URL,
  SUPPORT_URL,
  TERMS_URL,
} from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { version } from './package.json';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { completeSettings } from './src/device/native/settings';

const device = createNativeDevice(GOOGLE_MAPS_API_KEY);
const settings = completeSettings({
  apiUrl: API_URL,
  version,
  privacyUrl: PRIVACY_URL,
  termsUrl: TERMS_URL,
  supportUrl: SUPPORT_URL,
});

function Liftlane() {
  return <App device={device} settings={settings} />;
}

AppRegistry.registerComponent(name, () => Liftlane);
