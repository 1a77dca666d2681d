import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PermissionsAndroid, RefreshControl } from 'react-native';
import { mockApi } from './support/api.mock';
import { advanceTime, launchApp, pressButton, returnToForeground } from './support/app.launcher';

const MIDTOWN = { latitude: 40.753, longitude: -73.987 };
const PARK_SLOPE = { latitude: 40.671, longitude: -73.981 };

let listRequests;
beforeEach(async () => {
  ({ listRequests } = await mockApi());
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

const mockPosition = coords =>
  Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess({ coords }));

async function toggleNearMe() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Near me' }));
  await advanceTime(100);
}

describe('after a move, Near me reads the position again', () => {
  beforeEach(async () => {
    mockPosition(MIDTOWN);
    await launchApp();
    await toggleNearMe();
    mockPosition(PARK_SLOPE);
  });

  test('when the app returns to the foreground', async () => {
    await returnToForeground();
    await advanceTime(100);
    expect(listRequests('GET /restaurants').at(-1).params.lat).toBe(PARK_SLOPE.latitude);
  });

  test('on pull to refresh', async () => {
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    await advanceTime(100);
    expect(listRequests('GET /restaurants').at(-1).params.lat).toBe(PARK_SLOPE.latitude);
  });
});

test('a position that arrives after Near me is turned off is discarded', async () => {
  Geolocation.getCurrentPosition.mockImplementation(() => undefined);
  await launchApp();
  await toggleNearMe();
  await toggleNearMe();
  const [onSuccess] = Geolocation.getCurrentPosition.mock.calls[0];
  await act(async () => onSuccess({ coords: MIDTOWN }));
  expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
});

test("Android's back button closes a sheet", async () => {
  await launchApp();
  await pressButton('Cuisine');
  fireEvent(screen.getByLabelText('Search cuisines'), 'requestClose');
  expect(screen.queryByLabelText('Search cuisines')).toBeNull();
});
