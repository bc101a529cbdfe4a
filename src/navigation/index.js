// The native stack, with the tabs at its bottom.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import { useAnalyticsConsent } from '../hooks/useAnalyticsConsent';
import { AccessibilityScreen } from '../screens/AccessibilityScreen';
import { CreateScreen } from '../screens/CreateScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { KitEditorScreen } from '../screens/KitEditorScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MockupScreen } from '../screens/MockupScreen';
import { PaletteDetailScreen } from '../screens/PaletteDetailScreen';
import { PaletteEditorScreen } from '../screens/PaletteEditorScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { headerOptionsOf, navigationThemeOf } from './appearance';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Color Palette Studio' };

export function Navigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  useAnalyticsConsent();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE} onReady={hide}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ ...headerOptionsOf(theme), headerBackButtonDisplayMode: 'minimal' }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Home' }} />
        <Stack.Screen name="Create" component={CreateScreen} options={{ title: 'New palette' }} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={{ title: 'Photo Extract' }} />
        {/* A drag that starts near the edge must move a handle, not go back. */}
        <Stack.Screen name="PaletteEditor" component={PaletteEditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="PaletteDetail" component={PaletteDetailScreen} options={{ title: 'Palette' }} />
        <Stack.Screen name="Accessibility" component={AccessibilityScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="KitEditor" component={KitEditorScreen} options={{ title: 'Brand kit' }} />
        <Stack.Screen name="Mockups" component={MockupScreen} options={{ title: 'Mockup Preview' }} />
        <Stack.Screen name="Licenses" component={LicensesScreen} options={{ title: 'Font licenses' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
