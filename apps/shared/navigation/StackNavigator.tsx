import { HeaderBackButton } from '@react-navigation/elements';
import {
  createNativeStackNavigator,
  type NativeStackHeaderBackProps,
} from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { CrashBoundary, IconButton } from '../components';
import { ICONS, SPACING } from '../constants';
import { useTranslate } from '../contexts';
import { useSideInsetStyle, useStackNavigation } from '../hooks';
import * as screens from '../screens';
import type { StackParams } from '../types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function CancelButton() {
  const t = useTranslate();
  const navigation = useStackNavigation();
  return (
    <IconButton icon={ICONS.close} label={t('common.cancel')} onPress={() => navigation.goBack()} />
  );
}

function WebBackButton({ canGoBack, ...props }: NativeStackHeaderBackProps) {
  const t = useTranslate();
  const navigation = useStackNavigation();
  if (!canGoBack) return null;
  return (
    <HeaderBackButton
      {...props}
      accessibilityLabel={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A phone has a system header. The browser's has an English back label, which a long title overlaps. */
const WEB_HEADER_OPTIONS = {
  headerLeft: (props: NativeStackHeaderBackProps) => <WebBackButton {...props} />,
  headerTitleContainerStyle: { paddingHorizontal: SPACING.lg },
};

export function StackNavigator() {
  const t = useTranslate();
  const contentStyle = useSideInsetStyle();
  return (
    <Stack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerTitleAlign: 'center',
        contentStyle,
        ...(Platform.OS === 'web' && WEB_HEADER_OPTIONS),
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
        options={{
          title: t('common.titles.restaurant'),
          headerTitle: t('common.titles.restaurant'),
        }}
      />
      <Stack.Screen
        name="InspectionReport"
        component={screens.InspectionReportScreen}
        options={{ title: t('common.titles.inspectionReport') }}
      />
      <Stack.Screen
        name="Website"
        component={screens.WebsiteScreen}
        options={({ route }) => ({ title: route.params.title })}
      />
      <Stack.Screen
        name="About"
        component={screens.AboutScreen}
        options={{ title: t('common.titles.about') }}
      />
      <Stack.Screen
        name="Privacy"
        component={screens.PrivacyScreen}
        options={{ title: t('common.titles.privacy') }}
      />
      <Stack.Screen
        name="Feedback"
        component={screens.FeedbackScreen}
        options={{ title: t('common.titles.feedback') }}
      />
      <Stack.Screen
        name="ResetPassword"
        component={screens.ResetPasswordScreen}
        options={{ title: t('common.titles.newPassword') }}
      />
      <Stack.Screen
        name="ConfirmEmail"
        component={screens.ConfirmEmailScreen}
        options={{ title: t('common.titles.alerts') }}
      />
      <Stack.Screen
        name="Unsubscribe"
        component={screens.UnsubscribeScreen}
        options={{ title: t('common.titles.alerts') }}
      />
      <Stack.Screen
        name="NotFound"
        component={screens.NotFoundScreen}
        options={{ title: t('common.titles.notFound') }}
      />
      <Stack.Group screenOptions={{ presentation: 'modal', headerLeft: () => <CancelButton /> }}>
        <Stack.Screen
          name="SignIn"
          component={screens.SignInScreen}
          options={{ title: t('common.titles.signIn') }}
        />
        <Stack.Screen
          name="ForgotPassword"
          component={screens.ForgotPasswordScreen}
          options={{ title: t('common.titles.resetPassword') }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
