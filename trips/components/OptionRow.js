import { Icon } from '../../common/components/Icon.js';
import { ListRow } from '../../common/components/ListRow.js';
import { colors } from '../../common/theme.js';

export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected ? <Icon name="checkmark" size={22} color={colors.link} /> : null}
      {...rowProps}
    />
  );
}
