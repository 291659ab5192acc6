import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../common/components/ListRow.js';
import { colors } from '../../common/theme.js';

/** A `ListRow` that acts without navigating: no chevron, and a spinner while `isBusy`. */
export function ActionRow({ isBusy, accessory = null, ...rowProps }) {
  return (
    <ListRow
      aria-busy={isBusy}
      accessory={isBusy ? <ActivityIndicator color={colors.secondary} aria-hidden /> : accessory}
      {...rowProps}
    />
  );
}
