import { useState } from 'react';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { Pill } from '../../common/components/Pill.js';
import { Sheet } from '../../common/components/Sheet.js';
import { Text } from '../../common/components/Text.js';
import { useNow } from '../../common/hooks/useClock.js';
import { useServices } from '../../common/hooks/useServices.js';
import { showToast } from '../../common/stores/toastStore.js';
import { getDeparturePresets } from '../rules/departurePresets.js';
import { formatDateTime, formatDeparture, getDeviceDateTime } from '../rules/tripText.js';
import { setDeparture } from '../stores/tripStore.js';
import { OptionRow } from './OptionRow.js';

const TITLE = 'When do you leave?';
const TIME_ZONE_NOTE = "You leave by your phone's clock. Arrivals are in each museum's local time.";

export function DeparturePill({ tripId, plan: { departureDate, isLeavingNow } }) {
  const { DatePicker } = useServices();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = isLeavingNow ? 'Now' : formatDeparture(departureDate, now);

  function selectDeparture(date) {
    setDeparture(tripId, date > now ? date : undefined);
    setIsSheetOpen(false);
    setIsPickerOpen(false);
  }

  function confirmPickedDate(date) {
    if (date <= now) showToast('The trip leaves now. Choose a later time to plan ahead.');
    selectDeparture(date);
  }

  function openPicker() {
    setIsSheetOpen(false);
    setIsPickerOpen(true);
  }

  return (
    <>
      <Pill
        label={label}
        aria-label={`Departure: ${label}`}
        icon={isLeavingNow ? 'time-outline' : undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <OptionRow
              title="Leave now"
              isSelected={isLeavingNow}
              onPress={() => selectDeparture(now)}
            />
            {getDeparturePresets(now).map(({ title, date }) => (
              <OptionRow
                key={title}
                title={title}
                subtitle={formatDateTime(getDeviceDateTime(date))}
                isSelected={date.getTime() === departureDate.getTime()}
                onPress={() => selectDeparture(date)}
              />
            ))}
            <ListRow title="Choose a date and time" onPress={openPicker} />
          </ListGroup>
          <Text variant="secondary">{TIME_ZONE_NOTE}</Text>
        </Sheet>
      )}
      {isPickerOpen && (
        <DatePicker
          title={TITLE}
          mode="datetime"
          initialValue={departureDate > now ? departureDate : now}
          minimumDate={now}
          onConfirm={confirmPickedDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
