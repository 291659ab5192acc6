import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { Text } from '../../common/components/Text.js';
import { TextButton } from '../../common/components/TextButton.js';
import { spacing, tones } from '../../common/theme.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { CATEGORIES } from '../../museums/rules/categories.js';
import { formatLocality } from '../../museums/rules/museumText.js';

export function HomeMuseumSuggestions({ museums, onSelect, onSelectUnlisted }) {
  return (
    <ListGroup>
      {museums.map((museum) => (
        <ListRow
          key={museum.id}
          icon={CATEGORIES[museum.category].icon}
          title={museum.name}
          subtitle={formatLocality(museum)}
          accessory={null}
          onPress={() => onSelect(museum)}
        />
      ))}
      {onSelectUnlisted && (
        <ListRow
          icon="add-circle-outline"
          title="My museum isn't listed"
          accessory={null}
          onPress={onSelectUnlisted}
        />
      )}
    </ListGroup>
  );
}

/** Names the town of the matched museum, since an unlisted museum can have the same name. */
export function HomeMuseumMatch({ museumId, typedName, onReject }) {
  const museum = useMuseum(museumId);
  if (!museum) return null;

  const locality = formatLocality(museum);
  return (
    <View style={styles.match}>
      <Icon name="checkmark-circle" size={16} color={tones.positive.foreground} />
      <Text variant="secondary" aria-live="polite" style={styles.locality}>
        {museum.name === typedName ? locality : `${museum.name}, ${locality}`}
      </Text>
      <TextButton label="Not this one" onPress={onReject} />
    </View>
  );
}

const styles = StyleSheet.create({
  match: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -spacing.sm,
  },
  locality: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
});
