import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Label } from '../components/ui/Label';
import { getText, type TextKey } from '../i18n/getText';
import { FilesScreen } from '../screens/FilesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { FolderLock, House, type LucideIcon, Settings } from '../theme/icons';
import { MAX_FONT_SCALES } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import type { TabParameters } from './routes';

const TAB_BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator<TabParameters>();

function createTabOptions(titleKey: TextKey, Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    title: getText(titleKey),
    tabBarAccessibilityLabel: getText(titleKey),
    tabBarLabel: ({ focused }) => (
      <Label
        variant="tab"
        color={focused ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      >
        {getText(titleKey)}
      </Label>
    ),
    tabBarIcon: ({ color }) => <Glyph color={color} size={22} />,
  };
}

export function TabNavigator(): ReactElement {
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: usePalette().textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  } as const;
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('tabs.home', House)}
      />
      <Tab.Screen
        name="Files"
        component={FilesScreen}
        options={createTabOptions('tabs.files', FolderLock)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('tabs.settings', Settings)}
      />
    </Tab.Navigator>
  );
}
