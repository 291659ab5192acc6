/** `symbol` is an SF Symbol. `icon` is the Ionicons glyph of the Android resource `resourceName`. */
export const LAUNCHER_SHORTCUTS = [
  {
    id: 'showCard',
    title: 'Show card',
    symbol: 'creditcard',
    icon: 'card',
    resourceName: 'shortcut_card',
  },
  {
    id: 'nearby',
    title: 'Nearby',
    symbol: 'location',
    icon: 'compass',
    resourceName: 'shortcut_nearby',
  },
  {
    id: 'checkIn',
    title: 'Check in',
    symbol: 'mappin.and.ellipse',
    icon: 'location',
    resourceName: 'shortcut_check_in',
  },
];
