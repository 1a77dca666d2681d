import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { mockApi, USER } from './support/api.mock';
import { advanceTime, launchApp, pressButton } from './support/app.launcher';

const OFFER_TITLE = 'Get alerts about your favorites?';

let api;
beforeEach(async () => {
  api = await mockApi();
});

test('requests only worse grades in the neighborhood of a link', async () => {
  await launchApp('placard://updates?neighborhood=Astoria');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Worse only' }));
  await advanceTime(100);
  expect(api.listRequests('GET /grade-events').at(-1).params).toMatchObject({
    kind: 'graded',
    neighborhood: 'Astoria',
    trend: 'worse',
  });
});

describe('the alert offer', () => {
  async function saveThroughSignIn() {
    NativeModules.RNAppleAuthModule.performRequest.mockResolvedValue({
      identityToken: 'jwt',
      nonce: 'raw',
      authorizationCode: 'code',
    });
    NativeModules.RNAppleAuthModuleAndroid.signIn.mockResolvedValue({
      id_token: 'jwt',
      nonce: 'raw',
      code: 'code',
    });
    await launchApp('placard://r/90000001');
    await pressButton('Save');
    await pressButton('Sign in with Apple');
    await screen.findByRole('button', { name: 'Saved' });
  }

  test('follows a save that resumes as Sign In closes', async () => {
    await saveThroughSignIn();
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('is absent for an account without an address', async () => {
    const user = { ...USER, email: null };
    api.responses['GET /me'].data = user;
    api.responses['POST /auth/apple'].data.user = user;
    await saveThroughSignIn();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is absent where mail is not configured', async () => {
    api.responses['GET /meta'].data.features.mail = false;
    await saveThroughSignIn();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
