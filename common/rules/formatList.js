/** Returns "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items, conjunction = 'and') {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}
