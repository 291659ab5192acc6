/** The word, Ionicons name and theme tone of each coverage status. */
export const COVERAGE_BADGES = {
  covered: { label: 'Covered', icon: 'checkmark-circle', tone: 'positive' },
  conditional: { label: 'Covered · confirm', icon: 'alert-circle', tone: 'warning' },
  excluded: { label: 'Excluded', icon: 'remove-circle', tone: 'warning' },
  expired: { label: 'Expired', icon: 'time', tone: 'negative' },
  notCovered: { label: 'Not in your programs', icon: 'close-circle', tone: 'neutral' },
  unknown: { label: 'Coverage unknown', icon: 'help-circle', tone: 'neutral' },
};
