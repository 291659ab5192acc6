/**
 * A browser scrolls an `overflow: hidden` view to reveal a focused or targeted child, which offsets
 * a bottom sheet. On a phone such a view never scrolls.
 */
export function preventHiddenOverflowScrolling() {
  document.body.addEventListener(
    'scroll',
    ({ target }) => {
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );
}
