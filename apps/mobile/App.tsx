import { PlacardApp } from '@placard/shared';
import { getApiUrl } from './src/build.settings';
import { createPhoneDevice } from './src/device/phone.device';

const device = createPhoneDevice();
const apiUrl = getApiUrl();

export default function App() {
  return <PlacardApp device={device} apiUrl={apiUrl} />;
}
