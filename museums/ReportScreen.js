import { TabScreen } from '../common/components/TabScreen.js';

export function ReportScreen() {
  return <TabScreen title="Report" />;
}
