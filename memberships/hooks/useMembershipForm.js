import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useToday } from '../../common/hooks/useClock.js';
import { useDiscardGuard } from '../../common/hooks/useDiscardGuard.js';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { saveStore } from '../../common/services/persistence.js';
import { showToast } from '../../common/stores/toastStore.js';
import { useResidence } from '../../settings/hooks/useSettings.js';
import { updateSettings } from '../../settings/stores/settingsStore.js';
import { getMinimumExpiry, proposeRenewalExpiry } from '../rules/expiry.js';
import {
  createFormValues,
  createMembershipFormSchema,
  getMembershipFields,
  getSettingsChanges,
} from '../rules/membershipForm.js';
import { upsertMembership, useMembershipStore } from '../stores/membershipStore.js';
import { useCompleteFirstRun } from './useCompleteFirstRun.js';

/** Edits `membership`, or adds one if it is undefined. `onInvalid` receives the field errors. */
export function useMembershipForm({ membership, isRenewal, onInvalid }) {
  const today = useToday();
  const completeFirstRun = useCompleteFirstRun();
  // One id for the life of the form makes a repeated save update the same membership.
  const [membershipId] = useState(() => membership?.id ?? randomUUID());
  const minimumExpiry = getMinimumExpiry(membership, today);
  const schema = useMemo(() => createMembershipFormSchema(minimumExpiry), [minimumExpiry]);
  const storedValues = createFormValues(membership, useResidence());

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: isRenewal
      ? { ...storedValues, expiry: proposeRenewalExpiry(membership.expiry, today) }
      : storedValues,
    shouldFocusError: false,
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values) {
    upsertMembership(membershipId, getMembershipFields(values), new Date());
    updateSettings(getSettingsChanges(values));
    if (!(await saveStore(useMembershipStore))) {
      showToast("Your membership isn't saved yet. Tap the notice above to see why.");
      return;
    }
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    disableGuard();
    completeFirstRun();
  }

  const [submitForm, isSaving] = useExclusiveAction(() => {
    Keyboard.dismiss();
    return form.handleSubmit(saveValues, onInvalid)();
  });

  return { form, minimumExpiry, submitForm, isSaving };
}
