/** expo-linking assigns `window.location`, which would replace the app with the linked page. */
export function openExternalLinksInNewTab() {
  window.navigation?.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (new URL(url).origin === window.location.origin) return;
    event.preventDefault();
    window.open(url, '_blank', 'noopener');
  });
}
