import { PAGES } from '@placard/domain';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { waitAtMost } from '../services';
import type { StackParams } from '../types';

const SCHEME_PREFIX = 'placard://';

/** React Navigation's default of 150 ms can drop the link on a slow cold start. */
const INITIAL_URL_TIMEOUT_MS = 3000;

/** Website has no path, so that a link cannot load an arbitrary URL inside the app. */
const ROUTE_CONFIG: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Search: PAGES.search,
        GradeUpdates: PAGES.updates,
        Favorites: PAGES.favorites,
        Profile: PAGES.profile,
      },
    },
    RestaurantDetail: PAGES.restaurant,
    InspectionReport: PAGES.report,
    About: PAGES.about,
    Privacy: PAGES.privacy,
    Feedback: PAGES.feedback,
    SignIn: PAGES.signIn,
    ForgotPassword: PAGES.forgotPassword,
    ResetPassword: PAGES.resetPassword,
    ConfirmEmail: PAGES.confirmEmail,
    Unsubscribe: PAGES.unsubscribe,
    NotFound: '*',
  },
};

/** React Navigation would read a fragment as part of the last parameter. */
const removeFragment = (url: string) => url.replace(/#.*/, '');

/** `onBeforeLink` is called before a link that arrives while the installed app runs is opened. */
export function createLinking(
  linkHost: string | null,
  onBeforeLink: () => void,
): LinkingOptions<StackParams> {
  const prefixes = linkHost ? [SCHEME_PREFIX, `https://${linkHost}`] : [SCHEME_PREFIX];
  return {
    prefixes,
    config: ROUTE_CONFIG,
    async getInitialURL() {
      const url = await waitAtMost(Linking.getInitialURL(), INITIAL_URL_TIMEOUT_MS).catch(
        () => null,
      );
      return url ? removeFragment(url) : null;
    },
    subscribe(openLink) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (!prefixes.some(prefix => url.startsWith(prefix))) return;
        onBeforeLink();
        openLink(removeFragment(url));
      });
      return () => subscription.remove();
    },
  };
}
