import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { DateField } from '../../common/components/DateField.js';
import { TextField } from '../../common/components/TextField.js';
import { useNow } from '../../common/hooks/useClock.js';
import { useDiscardGuard } from '../../common/hooks/useDiscardGuard.js';
import { useServices } from '../../common/hooks/useServices.js';
import { spacing } from '../../common/theme.js';
import { MuseumSummary } from '../../museums/components/detail/MuseumSummary.js';
import { removeVisit, saveVisit } from '../hooks/visitActions.js';
import { createVisitForm } from '../rules/visitForm.js';
import { RatingField } from './RatingField.js';

const MERGE_HINT =
  'You already have a visit on this day. Saving joins the two and keeps both notes.';
const DELETE_CONFIRMATION = {
  title: 'Delete this visit?',
  message: 'Its rating and note will be deleted too.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Edits `visit`, or a new visit to `museum`. `otherVisits` are the rest at the same museum. */
export function VisitForm({ museum, visit, otherVisits, hasMuseumLink }) {
  const navigation = useNavigation();
  const { confirmAction } = useServices();
  const now = useNow();
  const { schema, defaultValues, maximumDate, noteLimit } = useMemo(
    () => createVisitForm({ visit, museum, now }),
    [visit, museum, now],
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onChange',
  });
  const { errors, isDirty } = formState;
  const { field: rating } = useController({ control, name: 'rating' });
  const { field: date } = useController({ control, name: 'localDate' });
  const { field: note } = useController({ control, name: 'note' });
  const disableGuard = useDiscardGuard(isDirty);
  const openMuseum = () => navigation.replace('MuseumSheet', { museumId: museum.id });

  function commitChangeAndClose(commitChange) {
    // The second tap of a double tap arrives while the screen is closing.
    if (!navigation.isFocused()) return;
    commitChange();
    disableGuard();
    navigation.goBack();
  }

  function submitFields(fields) {
    commitChangeAndClose(() => saveVisit({ museum, visitId: visit?.id, fields }));
  }

  async function confirmDelete() {
    if (await confirmAction(DELETE_CONFIRMATION)) commitChangeAndClose(() => removeVisit(visit.id));
  }

  return (
    <>
      <MuseumSummary
        museum={museum}
        storedName={visit?.museumName}
        onPress={hasMuseumLink && museum ? openMuseum : undefined}
      />
      <RatingField value={rating.value} onChange={rating.onChange} />
      <DateField
        label="Date"
        value={date.value}
        maximumDate={maximumDate}
        hint={
          otherVisits.some(({ localDate }) => localDate === date.value) ? MERGE_HINT : undefined
        }
        error={errors.localDate?.message}
        onChange={date.onChange}
      />
      <TextField
        multiline
        label="Note"
        placeholder="What do you want to remember?"
        characterLimit={noteLimit}
        value={note.value}
        error={errors.note?.message}
        onChangeText={note.onChange}
      />
      <View style={styles.buttons}>
        <Button label="Save visit" onPress={handleSubmit(submitFields)} />
        {visit && <Button label="Delete visit" variant="destructive" onPress={confirmDelete} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
