import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../common/components/SegmentedControl.js';
import { TabScreen } from '../common/components/TabScreen.js';
import { spacing } from '../common/theme.js';
import { VisitedList } from './components/VisitedList.js';
import { WantList } from './components/WantList.js';

const LIST_OPTIONS = [
  { value: 'want', label: 'Want to visit' },
  { value: 'visited', label: 'Visited' },
];

export function ListsScreen() {
  const [list, setList] = useState('want');
  return (
    <TabScreen title="Lists">
      <SegmentedControl
        label="List"
        options={LIST_OPTIONS}
        value={list}
        style={styles.segments}
        onChange={setList}
      />
      {list === 'want' ? <WantList /> : <VisitedList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
