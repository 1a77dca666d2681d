import { PAGES } from '@placard/domain';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../types';

/** Website has no path, so that a link cannot load an arbitrary URL inside the app. */
export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['placard://'],
  config: {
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
  },
};
