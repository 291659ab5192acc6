import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/**
 * Closes every screen above the tabs and shows the first screen of a tab with `params`.
 * `tabName` is `Nearby`, `Search`, `Trip`, `Lists` or `Card`.
 */
export function openTab(tabName, params) {
  navigationRef.dispatch({
    ...StackActions.popTo('Tabs', {
      screen: `${tabName}Tab`,
      params: { screen: tabName, params, pop: true },
    }),
    target: navigationRef.getRootState().key,
  });
}
