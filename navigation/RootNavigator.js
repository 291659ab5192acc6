import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { navigationRef } from '../common/services/navigation.js';
import { CardPhotosScreen } from '../memberships/CardPhotosScreen.js';
import { DeskScreen } from '../memberships/DeskScreen.js';
import { FirstRunScreen } from '../memberships/FirstRunScreen.js';
import { MembershipFormScreen } from '../memberships/MembershipFormScreen.js';
import { WalletPassScreen } from '../memberships/WalletPassScreen.js';
import { MuseumDetailScreen } from '../museums/MuseumDetailScreen.js';
import { ReportScreen } from '../museums/ReportScreen.js';
import { StorageFaultLayout } from '../settings/components/StorageFaultLayout.js';
import { CreditsScreen } from '../settings/CreditsScreen.js';
import { PrivacyScreen } from '../settings/PrivacyScreen.js';
import { ResidenceScreen } from '../settings/ResidenceScreen.js';
import { SettingsScreen } from '../settings/SettingsScreen.js';
import { useSettingsStore } from '../settings/stores/settingsStore.js';
import { ItineraryScreen } from '../trips/ItineraryScreen.js';
import { TripEndpointScreen } from '../trips/TripEndpointScreen.js';
import { VisitEditorScreen } from '../visits/VisitEditorScreen.js';
import { linking } from './linking.js';
import {
  createModalOptions,
  createPushedOptions,
  HEADERLESS_OPTIONS,
  navigationTheme,
} from './screenOptions.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

// Each entry is a route name, its screen and its options.
const ROUTES = [
  ['Tabs', TabNavigator, HEADERLESS_OPTIONS],
  ['FirstRun', FirstRunScreen, HEADERLESS_OPTIONS],
  ['MuseumSheet', MuseumDetailScreen, { ...HEADERLESS_OPTIONS, presentation: 'modal' }],
  ['Settings', SettingsScreen, createPushedOptions('Settings')],
  ['Privacy', PrivacyScreen, createPushedOptions('Privacy')],
  ['Credits', CreditsScreen, createPushedOptions('Data credits')],
  ['Residence', ResidenceScreen, createModalOptions('Where you live')],
  ['MembershipForm', MembershipFormScreen, createModalOptions('Add membership')],
  ['CardPhotos', CardPhotosScreen, createModalOptions('Photos of your card')],
  ['Desk', DeskScreen, createModalOptions('Show at desk', 'fullScreenModal')],
  ['WalletPass', WalletPassScreen, createModalOptions('Wallet pass')],
  ['Report', ReportScreen, createModalOptions('Report a problem')],
  ['VisitEditor', VisitEditorScreen, createModalOptions('Your visit')],
  ['TripEndpoint', TripEndpointScreen, createModalOptions('Choose a place')],
  ['Itinerary', ItineraryScreen, createPushedOptions('Itinerary')],
];

export function RootNavigator() {
  const hasCompletedFirstRun = useSettingsStore((state) => state.hasCompletedFirstRun);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      <Stack.Navigator
        initialRouteName={hasCompletedFirstRun ? 'Tabs' : 'FirstRun'}
        screenLayout={({ options, children }) => (
          <StorageFaultLayout options={options}>{children}</StorageFaultLayout>
        )}
      >
        {ROUTES.map(([name, component, options]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
