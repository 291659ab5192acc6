import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { SectionHeader } from '../../common/components/SectionHeader.js';
import { spacing } from '../../common/theme.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { CATEGORIES } from '../../museums/rules/categories.js';
import { formatLocality } from '../../museums/rules/museumText.js';

function EndpointRow({ endpoint, onSelect }) {
  const museum = useMuseum(endpoint.museumId);
  return (
    <ListRow
      icon={`${museum ? CATEGORIES[museum.category].icon : 'location'}-outline`}
      title={endpoint.label}
      subtitle={museum && formatLocality(museum)}
      accessory={null}
      onPress={() => onSelect(endpoint)}
    />
  );
}

export function EndpointSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

export function EndpointList({ title, endpoints, onSelect }) {
  if (endpoints.length === 0) return null;
  return (
    <EndpointSection title={title}>
      <ListGroup>
        {endpoints.map((endpoint) => (
          <EndpointRow
            key={endpoint.museumId ?? endpoint.label}
            endpoint={endpoint}
            onSelect={onSelect}
          />
        ))}
      </ListGroup>
    </EndpointSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
