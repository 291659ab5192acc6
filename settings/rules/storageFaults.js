import { formatList } from '../../common/rules/formatList.js';

const STORE_LABELS = {
  memberships: 'cards',
  visits: 'lists',
  trips: 'trips',
  settings: 'settings',
  recentSearches: 'recent searches',
  lastLocation: 'widget location',
};
const DEFAULT_STORE_LABEL = 'saved data';

// In order of urgency.
const FAULT_TEXTS = {
  writeFailed: {
    getTitle: (subject) => `Changes to your ${subject} aren't saved`,
    message:
      'This phone may be out of space. Free some and try again. Unsaved changes are lost if Rotunda closes.',
  },
  unreadable: {
    getTitle: (subject) => `Your ${subject} couldn't be read`,
    message: "Nothing has been erased, but new changes won't be saved until this is fixed.",
  },
  newerVersion: {
    getTitle: (subject) => `Update Rotunda to see your ${subject}`,
    message:
      "A newer version of Rotunda saved this data. Nothing has been erased, but new changes won't be saved until you update from your app store.",
  },
};

export function describeStores(storeNames) {
  const labels = storeNames.map((storeName) => STORE_LABELS[storeName] ?? DEFAULT_STORE_LABEL);
  return formatList([...new Set(labels)].sort());
}

/** Returns one `{ fault, subject, title, message }` per kind of fault in `faultsByStoreName`. */
export function getFaultNotices(faultsByStoreName) {
  return Object.entries(FAULT_TEXTS).flatMap(([fault, { getTitle, message }]) => {
    const subject = describeStores(
      Object.keys(faultsByStoreName).filter((name) => faultsByStoreName[name] === fault),
    );
    return subject ? [{ fault, subject, title: getTitle(subject), message }] : [];
  });
}

/** True if a store with `fault` does not hold its stored state. */
export function isLoadFault(fault) {
  return fault === 'unreadable' || fault === 'newerVersion';
}
