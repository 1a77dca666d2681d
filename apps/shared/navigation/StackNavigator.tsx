import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CrashBoundary, IconButton } from '../components';
import { ICONS } from '../constants';
import { useSideInsetStyle, useStackNavigation } from '../hooks';
import * as screens from '../screens';
import type { StackParams } from '../types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function CancelButton() {
  const navigation = useStackNavigation();
  return <IconButton icon={ICONS.close} label="Cancel" onPress={() => navigation.goBack()} />;
}

export function StackNavigator() {
  const contentStyle = useSideInsetStyle();
  return (
    <Stack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerTitleAlign: 'center',
        contentStyle,
      }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        // The tab bar spans the whole width, so each tab applies the side insets itself.
        options={{ headerShown: false, title: 'Placard', contentStyle: null }}
      />
      <Stack.Screen
        name="RestaurantDetail"
        component={screens.RestaurantDetailScreen}
        options={{ title: 'Restaurant', headerTitle: 'Restaurant' }}
      />
      <Stack.Screen
        name="InspectionReport"
        component={screens.InspectionReportScreen}
        options={{ title: 'Inspection Report' }}
      />
      <Stack.Screen
        name="Website"
        component={screens.WebsiteScreen}
        options={({ route }) => ({ title: route.params.title })}
      />
      <Stack.Screen
        name="About"
        component={screens.AboutScreen}
        options={{ title: 'About & FAQ' }}
      />
      <Stack.Screen
        name="Privacy"
        component={screens.PrivacyScreen}
        options={{ title: 'Privacy' }}
      />
      <Stack.Screen
        name="Feedback"
        component={screens.FeedbackScreen}
        options={{ title: 'Feedback' }}
      />
      <Stack.Screen
        name="ResetPassword"
        component={screens.ResetPasswordScreen}
        options={{ title: 'New Password' }}
      />
      <Stack.Screen
        name="ConfirmEmail"
        component={screens.ConfirmEmailScreen}
        options={{ title: 'Alerts' }}
      />
      <Stack.Screen
        name="Unsubscribe"
        component={screens.UnsubscribeScreen}
        options={{ title: 'Alerts' }}
      />
      <Stack.Screen
        name="NotFound"
        component={screens.NotFoundScreen}
        options={{ title: 'Not Found' }}
      />
      <Stack.Group screenOptions={{ presentation: 'modal', headerLeft: () => <CancelButton /> }}>
        <Stack.Screen
          name="SignIn"
          component={screens.SignInScreen}
          options={{ title: 'Sign In' }}
        />
        <Stack.Screen
          name="ForgotPassword"
          component={screens.ForgotPasswordScreen}
          options={{ title: 'Reset Password' }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
