import { useNavigation } from '@react-navigation/native';
import { updateSettings } from '../../settings/stores/settingsStore.js';

/** Returns a function that marks the first run as done and closes the calling screen. */
export function useCompleteFirstRun() {
  const navigation = useNavigation();

  return function completeFirstRun() {
    updateSettings({ hasCompletedFirstRun: true });
    // A second tap can arrive while the screen animates out.
    if (!navigation.isFocused()) return;
    if (navigation.getState().routes[0].name === 'FirstRun') {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    } else {
      navigation.goBack();
    }
  };
}
