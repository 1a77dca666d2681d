import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });
jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
export const [registeredName, getRootComponent] = registerComponent.mock.calls[0];

export const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launchApp(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const App = getRootComponent();
  render(<App />);
  await advanceTime(100);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(100);
}

export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  }
}
