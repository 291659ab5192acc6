import { useState } from 'react';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { saveStore } from '../../common/services/persistence.js';
import { showToast } from '../../common/stores/toastStore.js';
import { getCardPhotoPath, writeCardPhoto } from '../services/cardPhotos.js';
import { updateMembership, useMembershipStore } from '../stores/membershipStore.js';

const FAILURE_MESSAGES = {
  camera: "That photo couldn't be added. Take it with your camera app, then choose Library.",
  library: "That photo couldn't be added. Try another, or free some space on this phone.",
};

/** Adds, replaces and removes the photo whose file name is `membership[field]`. */
export function useCardPhotoEditor(membership, field) {
  const { confirmAction, files, pickPhoto } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  /** Deletes the previous file last, so that a stored membership never names a missing file. */
  async function replacePhoto(fileName) {
    const previousFileName = membership[field];
    updateMembership(membership.id, { [field]: fileName });
    const isSaved = await saveStore(useMembershipStore);
    if (!isSaved) updateMembership(membership.id, { [field]: previousFileName });

    const unusedFileName = isSaved ? previousFileName : fileName;
    if (unusedFileName) await files.deleteFile(getCardPhotoPath(unusedFileName));
    if (!isSaved) throw new Error(`Could not store ${field} of membership ${membership.id}`);
  }

  const [addPhoto, isAdding] = useExclusiveAction(async (source) => {
    try {
      const { status, jpegBase64 } = await pickPhoto(source);
      setIsCameraDenied(status === 'denied');
      if (status === 'picked') await replacePhoto(await writeCardPhoto(files, jpegBase64));
    } catch {
      showToast(FAILURE_MESSAGES[source]);
    }
  });

  const [removePhoto] = useExclusiveAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Remove this photo?',
      message: 'It will be deleted from Rotunda.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await replacePhoto(undefined).catch(() => showToast("That photo couldn't be removed."));
  });

  return { addPhoto, removePhoto, isAdding, isCameraDenied };
}
