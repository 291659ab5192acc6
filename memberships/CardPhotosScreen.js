import { TabScreen } from '../common/components/TabScreen.js';

export function CardPhotosScreen() {
  return <TabScreen title="CardPhotos" />;
}
