// The three bottom tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count } from '../components/Count';
import { Icon } from '../components/Icon';
import { MAX_KITS, MAX_PALETTES } from '../constants/limits';
import { useTheme } from '../contexts/ThemeContext';
import { BrandStudioScreen } from '../screens/BrandStudioScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { headerOptionsOf } from './appearance';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 56;

const tabOptions = (title, icon, headerRight) => ({
  title,
  headerRight,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />,
});

const LIBRARY = tabOptions('Library', 'palette-swatch', () => <Count collection="palettes" limit={MAX_PALETTES} />);
const BRAND_STUDIO = tabOptions('Brand Studio', 'briefcase-variant', () => (
  <Count collection="kits" limit={MAX_KITS} />
));
const SETTINGS = tabOptions('Settings', 'cog');

export function Tabs() {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...headerOptionsOf(theme),
        headerStyle: { elevation: 0, shadowOpacity: 0, borderBottomWidth: 1 },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarInactiveTintColor: theme.muted,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
      }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} options={LIBRARY} />
      <Tab.Screen name="BrandStudio" component={BrandStudioScreen} options={BRAND_STUDIO} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={SETTINGS} />
    </Tab.Navigator>
  );
}
