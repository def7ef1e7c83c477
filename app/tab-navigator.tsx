import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProjectsScreen } from '@/app/screens/projects-screen';
import { SettingsScreen } from '@/app/screens/settings-screen';
import { SourcesScreen } from '@/app/screens/sources-screen';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { TabParamList } from '@/types/navigation';

const TAB_BAR_HEIGHT = 58;
const TAB_BAR_PADDING_TOP = 3;
const MAX_LABEL_FONT_SCALE = 1.3;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? 'primary' : 'textMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="small"
        color={focused ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: TAB_BAR_PADDING_TOP },
      }}
    >
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={getTabOptions(t('tabs.projects'), 'widgets')}
      />
      <Tab.Screen
        name="Sources"
        component={SourcesScreen}
        options={getTabOptions(t('tabs.sources'), 'cable')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
