import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../common/components/Banner.js';
import { Button } from '../../common/components/Button.js';
import { Text } from '../../common/components/Text.js';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { OFFLINE_MESSAGE } from '../../common/rules/requestErrors.js';
import { useAddToWallet } from '../hooks/useAddToWallet.js';

const FAILURE_BANNER = { icon: 'alert-circle-outline', message: '“Show at desk” still works.' };
const SUCCESS_BANNER = { tone: 'positive', icon: 'checkmark-circle' };
const OFFLINE_BANNER = { ...FAILURE_BANNER, icon: 'cloud-offline-outline', title: OFFLINE_MESSAGE };

const FINAL_BANNERS = {
  added: { ...SUCCESS_BANNER, title: 'Your pass is in Wallet' },
  alreadyPresent: {
    ...SUCCESS_BANNER,
    title: 'This card was already in Wallet',
    message: 'If you confirmed just now, this pass replaced the old one.',
  },
};
const RETRYABLE_BANNERS = {
  shared: {
    tone: 'info',
    icon: 'wallet-outline',
    title: 'Check your wallet app for the pass',
    message: "If it isn't there, try again and choose a wallet app.",
  },
  invalid: {
    ...FAILURE_BANNER,
    title: 'A card detail is too long for a pass',
    message: 'Shorten it in “Edit membership”, then try again.',
  },
  unsupported: { ...FAILURE_BANNER, title: "This device can't add passes" },
  rejected: { ...FAILURE_BANNER, title: "Your wallet couldn't open the pass" },
};

/** Scrolls at large text sizes, where it would otherwise push the button off the screen. */
function OutcomeBanner(bannerProps) {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.outcome}>
      <Banner {...bannerProps} />
    </ScrollView>
  );
}

/** The button that sends the pass request, with the outcome of the last attempt. */
export function PassConfirmation({ membership, passMuseums, isLocating }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { addToWallet, isAdding, outcome } = useAddToWallet(membership, passMuseums);

  if (FINAL_BANNERS[outcome]) {
    return (
      <>
        <OutcomeBanner {...FINAL_BANNERS[outcome]} />
        <Button label="Done" onPress={() => navigation.goBack()} />
      </>
    );
  }

  const banner = isOnline ? RETRYABLE_BANNERS[outcome] : OFFLINE_BANNER;
  return (
    <>
      {banner ? (
        <OutcomeBanner {...banner} />
      ) : (
        <Text variant="secondary" style={styles.disclosure}>
          {"Sends the details above to Rotunda's server."}
        </Text>
      )}
      <Button
        label="Create pass"
        icon="wallet"
        isBusy={isAdding}
        disabled={!isOnline || isLocating}
        onPress={addToWallet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 0 },
  disclosure: { textAlign: 'center' },
});
