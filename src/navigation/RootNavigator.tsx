import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AskScreen } from '../screens/AskScreen';
import { BatchScreen } from '../screens/BatchScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { CropScreen } from '../screens/CropScreen';
import { ExportPreviewScreen } from '../screens/ExportPreviewScreen';
import { IntroductionScreen } from '../screens/IntroductionScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { PagesScreen } from '../screens/PagesScreen';
import { PlansScreen } from '../screens/PlansScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProvidersScreen } from '../screens/ProvidersScreen';
import { ReceiptsScreen } from '../screens/ReceiptsScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SavedFileScreen } from '../screens/SavedFileScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { ValueListScreen } from '../screens/ValueListScreen';
import { ValuesScreen } from '../screens/ValuesScreen';
import { useAppStore } from '../store/hooks';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import type { StackParameters } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParameters>();

function createNavigationTheme({
  isDark,
  background,
  primary,
  navigationBar,
  text,
  divider,
}: Palette): Theme {
  const base = isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, background, primary, text, card: navigationBar, border: divider },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useThemedStyles(createNavigationTheme);
  const hasSeenIntroduction = useAppStore(
    'settings',
    (state) => state.settings.hasSeenIntroduction,
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={hasSeenIntroduction ? 'Tabs' : 'Introduction'}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Introduction" component={IntroductionScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="Pages" component={PagesScreen} />
        <Stack.Screen name="Crop" component={CropScreen} />
        <Stack.Screen name="Receipts" component={ReceiptsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Values" component={ValuesScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="ExportPreview" component={ExportPreviewScreen} />
        <Stack.Screen name="Ask" component={AskScreen} />
        <Stack.Screen name="SavedFile" component={SavedFileScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Providers" component={ProvidersScreen} />
        <Stack.Screen name="ValueList" component={ValueListScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
