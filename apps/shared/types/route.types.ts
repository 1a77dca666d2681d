import type { FilterName } from '@placard/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

// Params can come from a URL, so enumerations are typed as strings and validated where they are read.

/** `selected` is the id of the restaurant shown beside the list on a wide screen. */
type ListParams<Name extends string = never> =
  Partial<Record<Name | 'selected', string>> | undefined;

export type TabParams = {
  Search: ListParams<'q' | 'sort' | FilterName>;
  GradeUpdates: ListParams<'kind' | 'trend' | FilterName>;
  Favorites: ListParams;
  Profile: undefined;
};

type TokenParams = { token?: string } | undefined;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RestaurantDetail: { id: string };
  InspectionReport: { id: string; inspectionId: string };
  Website: { url: string; title: string };
  About: { tab?: string; question?: string } | undefined;
  Privacy: undefined;
  Feedback: { restaurantId?: string } | undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
  ResetPassword: TokenParams;
  ConfirmEmail: TokenParams;
  Unsubscribe: TokenParams;
  NotFound: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
