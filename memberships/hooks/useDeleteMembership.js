import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { saveStore } from '../../common/services/persistence.js';
import { showToast } from '../../common/stores/toastStore.js';
import { deleteCardPhotos } from '../services/cardPhotos.js';
import { removeMembership, useMembershipStore } from '../stores/membershipStore.js';

/** Returns a function that asks for confirmation and then deletes a membership with its photos. */
export function useDeleteMembership() {
  const { confirmAction, files } = useServices();

  const [deleteMembership] = useExclusiveAction(async (membership) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this membership?',
      message: `Your card for ${membership.homeMuseumName} and its photos will be removed from Rotunda. Your visits and lists stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await deleteCardPhotos(files, membership);
    } catch {
      showToast("The card's photos couldn't be deleted, so the card was kept. Try again.");
      return;
    }
    removeMembership(membership.id);
    const isSaved = await saveStore(useMembershipStore);
    showToast(
      isSaved ? 'Membership deleted' : "That change couldn't be saved, so the card may come back.",
    );
  });

  return deleteMembership;
}
