import { mountApp } from '@placard/web/src/app.mount';
import { createBrowserDevice } from '@placard/web/src/device/browser.device';
import { StubMap } from './StubMap';

// The dev server injects this offset, so that --today applies to the app as well as the API.
const clockOffsetMs = Number(
  document.querySelector<HTMLMetaElement>('[name=clock-shift]')?.content,
);
const device = createBrowserDevice();

mountApp({
  ...device,
  clock: () => new Date(Date.now() + clockOffsetMs),
  MapView: device.MapView ?? StubMap,
});
