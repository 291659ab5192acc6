import { categoryColors, colors, tones } from '../../common/theme.js';

const CATEGORY_SYMBOLS = {
  art: 'paintpalette.fill',
  science: 'atom',
  history: 'books.vertical.fill',
  children: 'teddybear.fill',
  garden: 'leaf.fill',
  maritime: 'sailboat.fill',
  other: 'building.columns.fill',
};

const SYMBOLS_BY_COVERAGE_ICON = {
  'checkmark-circle': 'checkmark.circle.fill',
  'alert-circle': 'exclamationmark.circle.fill',
  'remove-circle': 'minus.circle.fill',
  time: 'clock.fill',
  'close-circle': 'xmark.circle.fill',
  'help-circle': 'questionmark.circle.fill',
};

const PALETTE = {
  background: colors.background,
  text: colors.text,
  secondary: colors.secondary,
  accent: colors.link,
};

function createCoverageProps({ label, icon, tone }) {
  return { label, symbol: SYMBOLS_BY_COVERAGE_ICON[icon], color: tones[tone].foreground };
}

function createSubtitleProps({ text, tone }) {
  if (tone === 'neutral') return { text, color: colors.secondary };
  return { text, color: colors.body, dotColor: tones[tone].foreground };
}

function createRowProps({ category, subtitle, coverage, ...row }) {
  return {
    ...row,
    tile: { symbol: CATEGORY_SYMBOLS[category], ...categoryColors[category] },
    subtitle: createSubtitleProps(subtitle),
    ...(coverage && { coverage: createCoverageProps(coverage) }),
  };
}

/**
 * Adds colors and SF Symbol names to a widget `model`, since the iOS layout cannot import them.
 * The result is stored as a property list, which cannot hold null or undefined.
 */
export function createIosWidgetProps(model) {
  return { ...model, palette: PALETTE, rows: model.rows.map(createRowProps) };
}
