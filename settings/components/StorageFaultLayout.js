import { useMemo } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStorageFaults } from '../../common/services/persistence.js';
import { tones } from '../../common/theme.js';
import { getFaultNotices } from '../rules/storageFaults.js';
import { StorageFaultNotice } from './StorageFaultNotice.js';

function isUnderStatusBar({ headerShown, presentation }) {
  const isSheet = presentation === 'modal' && Platform.OS === 'ios';
  return headerShown === false && !isSheet;
}

/** Shows storage faults above a root screen that has the navigation `options`, modals included. */
export function StorageFaultLayout({ options, children }) {
  const notices = getFaultNotices(useStorageFaults());
  const hasFault = notices.length > 0;
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (hasFault ? { ...insets, top: 0 } : insets),
    [hasFault, insets],
  );

  return (
    <View style={styles.fill}>
      {hasFault && (
        <View style={[styles.banner, isUnderStatusBar(options) && { paddingTop: insets.top }]}>
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {notices.map((notice) => (
              <StorageFaultNotice key={notice.fault} notice={notice} />
            ))}
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    maxHeight: '60%',
    borderBottomWidth: 1,
    borderBottomColor: tones.negative.border,
    backgroundColor: tones.negative.background,
  },
});
