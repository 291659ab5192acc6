import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../common/components/Icon.js';
import { colors, sizes } from '../common/theme.js';
import { CardScreen } from '../memberships/CardScreen.js';
import { MuseumDetailScreen } from '../museums/MuseumDetailScreen.js';
import { NearbyScreen } from '../museums/NearbyScreen.js';
import { SearchScreen } from '../museums/SearchScreen.js';
import { TripScreen } from '../trips/TripScreen.js';
import { ListsScreen } from '../visits/ListsScreen.js';
import { HEADERLESS_OPTIONS } from './screenOptions.js';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TABS = [
  { name: 'Nearby', icon: 'compass', component: NearbyScreen },
  { name: 'Search', icon: 'search', component: SearchScreen },
  { name: 'Trip', icon: 'car', component: TripScreen },
  { name: 'Lists', icon: 'bookmark', component: ListsScreen },
  { name: 'Card', icon: 'card', component: CardScreen },
];

function createTabOptions({ name, icon }) {
  return {
    title: name,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADERLESS_OPTIONS,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} name={`${tab.name}Tab`} options={createTabOptions(tab)}>
          {() => (
            <Stack.Navigator screenOptions={HEADERLESS_OPTIONS}>
              <Stack.Screen name={tab.name} component={tab.component} />
              <Stack.Screen name="MuseumDetail" component={MuseumDetailScreen} />
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 15 },
});
