import { TabScreen } from '../common/components/TabScreen.js';

export function VisitEditorScreen() {
  return <TabScreen title="VisitEditor" />;
}
