export const colors = {
  background: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  control: '#23262F',
  controlSelected: '#30343F',
  border: '#23262F',
  borderStrong: '#3A3F4B',
  text: '#FFFFFF',
  body: '#E7ECF3',
  secondary: '#A8A8B3',
  placeholder: '#8B8B98',
  primary: '#2563EB',
  primaryHalo: 'rgba(96, 165, 250, 0.22)',
  link: '#60A5FA',
  star: '#FBBF24',
  black: '#000000',
  textOnBright: '#06130C',
  scrim: 'rgba(0, 0, 0, 0.6)',
  overlay: 'rgba(26, 28, 34, 0.94)',
};

/** Foreground and background pairs for badges, banners and map pins. */
export const tones = {
  positive: { foreground: '#34D399', background: '#0F2D1B', border: '#17563A' },
  warning: { foreground: '#FBBF24', background: '#33270A', border: '#5C4510' },
  negative: { foreground: '#FCA5A5', background: '#2A1212', border: '#552424' },
  neutral: { foreground: '#A8A8B3', background: '#23262F', border: '#30343F' },
  info: { foreground: '#93C5FD', background: '#12203A', border: '#1E3A66' },
};

export const categoryColors = {
  art: { foreground: '#F9A8D4', background: '#372A35' },
  science: { foreground: '#93B4FD', background: '#262F42' },
  history: { foreground: '#E8C08A', background: '#35302C' },
  children: { foreground: '#FDAE84', background: '#392E2E' },
  garden: { foreground: '#9BDB9B', background: '#283430' },
  maritime: { foreground: '#7DD3FC', background: '#21333F' },
  other: { foreground: '#C4B5FD', background: '#2F2C42' },
};

export const mapColors = {
  land: '#1B1D24',
  urban: '#232631',
  water: '#0F2238',
  border: '#4A4F5E',
  minorRoad: '#2E323E',
  highway: '#475069',
  label: '#9AA3B5',
  route: '#60A5FA',
  routeOutline: '#0D0F14',
};

export const membershipCardColors = {
  gradients: [
    ['#2563EB', '#4C1D95'],
    ['#0F766E', '#134E4A'],
    ['#BE185D', '#581C87'],
    ['#B45309', '#7F1D1D'],
    ['#0369A1', '#1E3A8A'],
    ['#4D7C0F', '#14532D'],
  ],
  expiredGradient: ['#4B5563', '#1F2937'],
  label: 'rgba(255, 255, 255, 0.94)',
  chip: 'rgba(0, 0, 0, 0.24)',
  watermark: 'rgba(255, 255, 255, 0.1)',
};

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 23, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
};

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, lg: 24, xl: 32 };

export const radii = { sheet: 20, card: 16, control: 12, badge: 8, pill: 999 };

export const sizes = {
  tabBar: 56,
  touchTarget: 44,
  button: 50,
  categoryTile: 44,
  cardAspectRatio: 1.586,
};

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const shadows = {
  stackedCard: '0 -3px 14px rgba(0, 0, 0, 0.4)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.45)',
};

export const surfaces = {
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  sheet: { borderRadius: radii.sheet, backgroundColor: colors.card },
  sheetHandle: { width: 40, height: 5, backgroundColor: colors.borderStrong },
};
