import { findFocusedRoute, getStateFromPath, StackActions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../widget/rules/links.js';

/** Returns the navigation state of a link's `path`, or undefined if it names no screen. */
function parseLinkPath(path, config) {
  // React Navigation would pass a query on as params, including `screen` and `params`.
  const [pathname] = path.split(/[?#]/);
  // The first segment is the host of the URL, which is case-insensitive.
  return getStateFromPath(
    pathname.replace(/[^/]+/, (host) => host.toLowerCase()),
    config,
  );
}

/** Closes the screens above the tabs, so that one with unsaved input can ask first. */
function createLinkAction(state) {
  const [tabRoute] = state.routes[0].state.routes;
  const { name, params } = findFocusedRoute(state);
  return StackActions.popTo('Tabs', {
    screen: tabRoute.name,
    params: { screen: name, params, initial: false, pop: true },
  });
}

export const linking = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          NearbyTab: {
            initialRouteName: 'Nearby',
            screens: { Nearby: 'nearby', MuseumDetail: 'museum/:museumId' },
          },
          CardTab: { screens: { Card: 'card' } },
        },
      },
    },
  },
  // The default drops the launch URL after a 150 ms timeout, which a slow cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: parseLinkPath,
  getActionFromState: createLinkAction,
};
