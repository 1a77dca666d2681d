// Imported for its load time, which would otherwise count towards the first test's timeout.
import '@placard/shared';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking } from 'react-native';
import {
  deliverNextResponse,
  discardPendingRequests,
  hasPendingRequests,
  network,
} from './network.mock';
import './server.process';

export const RESTAURANT_ID = '90000001';
export const DETAIL_URL = `placard://r/${RESTAURANT_ID}`;
/** The catalog is stored within this time after a first launch. */
export const DOWNLOAD_MS = 3000;

const TIME_STEP_MS = 20;
const RENDER_MS = 200;

jest.useFakeTimers();

const rootComponents = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, getComponent) => rootComponents.set(name, getComponent()));

/** Advances the fake clock, pausing it for every request, so that server latency affects no test. */
export async function advanceTime(durationMs = RENDER_MS) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
    while (hasPendingRequests()) {
      await act(async () => {
        await deliverNextResponse();
        await jest.advanceTimersByTimeAsync(0);
      });
    }
  }
}

/** Renders the component that index.js registers under the name that the native projects load. */
export async function launchApp(initialUrl = null) {
  // Required here, because App.tsx reads API_URL as it loads.
  require('../../index');
  const App = rootComponents.get('Placard');
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<App />);
  await advanceTime();
}

/** Ends the app's timers, requests and listeners, as the end of its process would. */
export async function terminateApp() {
  await cleanupAsync();
  discardPendingRequests();
  // clearAllTimers also rewinds the fake clock.
  const currentTime = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(currentTime);
  AppState.addEventListener.mockClear();
  NetInfo.addEventListener.mockClear();
  network.requests = [];
}

beforeEach(() => jest.setSystemTime(jest.getRealSystemTime()));
afterEach(terminateApp);

export async function relaunchApp(initialUrl = null) {
  await terminateApp();
  await launchApp(initialUrl);
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = name => pressByRole('button', name);

export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  }
  await advanceTime();
}

/** Connects or disconnects the device, and reports that through NetInfo. */
export async function setConnected(isConnected) {
  network.isReachable = isConnected;
  const [listener] = NetInfo.addEventListener.mock.calls[0];
  await act(async () => listener({ isConnected }));
  await advanceTime();
}
