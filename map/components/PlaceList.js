import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';

export function PlaceList({ places, onSelectPlace }) {
  return (
    <ListGroup>
      {places.map((place) => (
        <ListRow
          key={`${place.label} ${place.lat} ${place.lon}`}
          icon={place.kind === 'region' ? 'map-outline' : 'location-outline'}
          title={place.label}
          accessory={null}
          onPress={() => onSelectPlace(place)}
        />
      ))}
    </ListGroup>
  );
}
