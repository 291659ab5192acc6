import { IconButton } from '../../../common/components/IconButton.js';
import { colors } from '../../../common/theme.js';
import { useWantEntry } from '../../../visits/hooks/useVisits.js';
import { toggleBookmark } from '../../../visits/hooks/visitActions.js';

export function BookmarkButton({ museum }) {
  const isBookmarked = useWantEntry(museum.id) !== undefined;
  return (
    <IconButton
      variant="floating"
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? colors.link : colors.text}
      label={isBookmarked ? 'Remove from Want to visit' : 'Add to Want to visit'}
      onPress={() => toggleBookmark(museum)}
    />
  );
}
