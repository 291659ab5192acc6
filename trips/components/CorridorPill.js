import { useState } from 'react';
import { ListGroup } from '../../common/components/ListGroup.js';
import { Pill } from '../../common/components/Pill.js';
import { Sheet } from '../../common/components/Sheet.js';
import { formatCount } from '../../common/rules/format.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { getCachedCorridorMuseums } from '../rules/corridor.js';
import { CORRIDOR_WIDTHS_KM } from '../rules/tripSchema.js';
import { formatWholeDistance } from '../rules/tripText.js';
import { setCorridorWidth } from '../stores/tripStore.js';
import { OptionRow } from './OptionRow.js';

function formatCorridor(corridorKm, units) {
  return `Within ${formatWholeDistance(corridorKm, units)}`;
}

function CorridorSheet({ trip, units, onClose }) {
  const museums = useMuseums();
  const { geometry } = trip;
  const countMuseums = (corridorKm) =>
    getCachedCorridorMuseums({ geometry, museums, corridorKm }).length;

  function selectCorridor(corridorKm) {
    setCorridorWidth(trip.id, corridorKm);
    onClose();
  }

  return (
    <Sheet title="How far off the route?" onClose={onClose}>
      <ListGroup>
        {CORRIDOR_WIDTHS_KM.map((corridorKm) => (
          <OptionRow
            key={corridorKm}
            title={formatCorridor(corridorKm, units)}
            subtitle={formatCount(countMuseums(corridorKm), 'museum')}
            isSelected={corridorKm === trip.corridorKm}
            onPress={() => selectCorridor(corridorKm)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

export function CorridorPill({ trip }) {
  const [isOpen, setIsOpen] = useState(false);
  const units = useUnits();
  return (
    <>
      <Pill
        label={formatCorridor(trip.corridorKm, units)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CorridorSheet trip={trip} units={units} onClose={() => setIsOpen(false)} />}
    </>
  );
}
