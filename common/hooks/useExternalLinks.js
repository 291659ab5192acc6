import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { createDirectionsUrl, createPhoneUrl, isWebUrl } from '../rules/externalUrls.js';
import { showToast } from '../stores/toastStore.js';
import { colors } from '../theme.js';

const WEBSITE_FAILURE_MESSAGE = "The website couldn't be opened.";
const BROWSER_OPTIONS = { toolbarColor: colors.bar, controlsColor: colors.link };

async function openWithFailureToast(openLink, failureMessage) {
  try {
    await openLink();
  } catch {
    showToast(failureMessage);
  }
}

async function openWebsite(url) {
  if (!isWebUrl(url)) return showToast(WEBSITE_FAILURE_MESSAGE);
  return openWithFailureToast(
    () => WebBrowser.openBrowserAsync(url, BROWSER_OPTIONS),
    WEBSITE_FAILURE_MESSAGE,
  );
}

function callPhone(phone) {
  return openWithFailureToast(
    () => Linking.openURL(createPhoneUrl(phone)),
    `The call wasn't started. The number is ${phone}.`,
  );
}

function openDirections({ from, to }) {
  return openWithFailureToast(
    () => Linking.openURL(createDirectionsUrl({ from, to, platform: Platform.OS })),
    "A maps app couldn't be opened.",
  );
}

const EXTERNAL_LINKS = { openWebsite, callPhone, openDirections };

/** Returns stable functions that open another app. Each shows a toast instead of rejecting. */
export function useExternalLinks() {
  return EXTERNAL_LINKS;
}
