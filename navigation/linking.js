export const linking = {
  prefixes: ['rotunda://'],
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
};
