export const CATEGORIES = {
  art: { label: 'Art', icon: 'color-palette' },
  science: { label: 'Science', icon: 'planet' },
  history: { label: 'History', icon: 'library' },
  children: { label: 'Children', icon: 'happy' },
  garden: { label: 'Gardens', icon: 'leaf' },
  maritime: { label: 'Maritime', icon: 'boat' },
  other: { label: 'Other', icon: 'business' },
};
