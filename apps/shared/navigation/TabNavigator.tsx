import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashBoundary, Icon, type IconDefinition } from '../components';
import { ICONS } from '../constants';
import { useServices, useTheme, useTranslate } from '../contexts';
import { useCatalogDownload, useFavorites, useSideInsetStyle } from '../hooks';
import { FavoritesScreen, GradeUpdatesScreen, ProfileScreen, SearchScreen } from '../screens';
import type { TabParams } from '../types';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

function buildTabOptions(title: string, icon: IconDefinition): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'accent' : 'secondary'} />
    ),
  };
}

/** The tint keeps the labels legible over any content, and where the blur does not render. */
function TabBarBackground() {
  const { Blur } = useServices().device;
  const { isDark, colors } = useTheme();
  if (!Blur) return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]} />;
  return (
    <>
      <Blur isDark={isDark} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tabBarTint }]} />
    </>
  );
}

export function TabNavigator() {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sceneStyle = useSideInsetStyle();
  const { generation } = useStore(useServices().member.generationStore);
  useCatalogDownload();
  const changedCount = useFavorites().favorites.filter(favorite => favorite.changed).length;
  const favoritesBadge = changedCount > 0 && {
    tabBarBadge: changedCount,
    tabBarAccessibilityLabel: t('favorites.changedTab', { count: changedCount }),
  };

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        sceneStyle,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => <TabBarBackground />,
      }}
    >
      {/* A new key resets every tab, with its query, filters and selected restaurant. */}
      <Tab.Group navigationKey={String(generation)}>
        <Tab.Screen
          name="Search"
          component={SearchScreen}
          options={buildTabOptions(t('common.tabs.search'), ICONS.search)}
        />
        <Tab.Screen
          name="GradeUpdates"
          component={GradeUpdatesScreen}
          options={buildTabOptions(t('common.tabs.gradeUpdates'), ICONS.clipboard)}
        />
        <Tab.Screen
          name="Favorites"
          component={FavoritesScreen}
          options={{
            ...buildTabOptions(t('common.tabs.favorites'), ICONS.heart),
            ...favoritesBadge,
          }}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={buildTabOptions(t('common.tabs.profile'), ICONS.user)}
        />
      </Tab.Group>
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', borderTopWidth: 0, elevation: 0 },
  // The label extends over its item's padding, so that "Grade Updates" fits at 320 points wide.
  label: {
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '600',
    marginHorizontal: -5,
    maxWidth: '120%',
  },
});
