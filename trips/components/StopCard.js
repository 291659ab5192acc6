import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { IconButton } from '../../common/components/IconButton.js';
import { ListGroup } from '../../common/components/ListGroup.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { formatClockTime, formatDate } from '../../common/rules/format.js';
import { colors, sizes, spacing, tones } from '../../common/theme.js';
import { formatLocality } from '../../museums/rules/museumText.js';
import { hasScheduleConflict } from '../rules/arrival.js';
import { describeArrivalStatus, formatVisitPeriod } from '../rules/arrivalText.js';
import { OVERNIGHT_LABEL } from '../rules/itineraryText.js';
import { MAX_VISIT_MINUTES, MIN_VISIT_MINUTES } from '../rules/tripSchema.js';
import { formatDuration } from '../rules/tripText.js';
import { ArrivalSummary } from './ArrivalSummary.js';

const VISIT_STEP_MINUTES = 30;

function formatWaitOption({ date, time }) {
  return `Go when it opens, ${formatDate(date, 'EEE')} ${formatClockTime(time)}`;
}

function VisitStepper({ museumName, visitMinutes, onChange }) {
  return (
    <View style={[styles.control, styles.stepper]}>
      <Text variant="label" aria-live="polite" style={styles.controlLabel}>
        {`Visit for ${formatDuration(visitMinutes)}`}
      </Text>
      <IconButton
        icon="remove-circle-outline"
        label={`Shorter visit at ${museumName}`}
        variant="plain"
        color={colors.link}
        disabled={visitMinutes <= MIN_VISIT_MINUTES}
        onPress={() => onChange(Math.max(MIN_VISIT_MINUTES, visitMinutes - VISIT_STEP_MINUTES))}
      />
      <IconButton
        icon="add-circle-outline"
        label={`Longer visit at ${museumName}`}
        variant="plain"
        color={colors.link}
        disabled={visitMinutes >= MAX_VISIT_MINUTES}
        onPress={() => onChange(Math.min(MAX_VISIT_MINUTES, visitMinutes + VISIT_STEP_MINUTES))}
      />
    </View>
  );
}

function StopCheckbox({ label, isChecked = false, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      style={styles.control}
      onPress={() => onChange(!isChecked)}
    >
      <Text variant="label" style={styles.controlLabel}>
        {label}
      </Text>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={22}
        color={isChecked ? colors.link : colors.secondary}
      />
    </Touchable>
  );
}

/** A stop of the itinerary. `isFinal` means that no drive follows it. */
export function StopCard({ stop, isFinal, stopActions }) {
  const navigation = useNavigation();
  const { museum, item, nextOpening } = stop;
  const updateItem = (changes) => stopActions.updateItem(item, changes);

  return (
    <ListGroup style={[styles.card, hasScheduleConflict(stop) && styles.conflict]}>
      <View>
        <Touchable
          testID="itinerary-stop"
          style={styles.summary}
          onPress={() => navigation.navigate('MuseumSheet', { museumId: museum.id })}
        >
          <Text variant="rowTitle" style={styles.name}>
            {museum.name}
          </Text>
          <Text variant="secondary">{formatLocality(museum)}</Text>
          <Text variant="label" color={tones.info.foreground} style={styles.period}>
            {formatVisitPeriod(stop)}
          </Text>
          <ArrivalSummary entry={stop} statusText={describeArrivalStatus(stop)} />
        </Touchable>
        <IconButton
          icon="close"
          label={`Remove ${museum.name}`}
          variant="plain"
          color={colors.secondary}
          style={styles.removeButton}
          onPress={() => stopActions.removeItem(item)}
        />
      </View>
      {nextOpening && (
        <StopCheckbox
          label={formatWaitOption(nextOpening)}
          isChecked={item.waitsForOpening}
          onChange={(waitsForOpening) => updateItem({ waitsForOpening })}
        />
      )}
      <VisitStepper
        museumName={museum.name}
        visitMinutes={item.visitMinutes}
        onChange={(visitMinutes) => updateItem({ visitMinutes })}
      />
      {(!isFinal || item.isOvernight) && (
        <StopCheckbox
          label={OVERNIGHT_LABEL}
          isChecked={item.isOvernight}
          onChange={(isOvernight) => updateItem({ isOvernight })}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  conflict: { borderColor: tones.warning.border },
  summary: { gap: 1, padding: spacing.card },
  name: { marginRight: spacing.xl },
  period: { marginTop: 6 },
  removeButton: { position: 'absolute', top: 2, right: 3 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
  },
  controlLabel: { flex: 1, paddingVertical: spacing.sm },
  stepper: { paddingRight: 3 },
});
