/** Matches a screen that the stack navigator's web build has covered with another. */
const COVERED_SCREEN_SELECTOR = '[aria-hidden="true"][style*="display: none"]';

/**
 * Lets a covered screen keep its size, as it does on a phone. Under `display: none` a FlashList measures every
 * row as zero high, so it mounts all of them and loses its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
  const sheet = new CSSStyleSheet();
  sheet.insertRule(`${COVERED_SCREEN_SELECTOR} { display: flex !important; visibility: hidden }`);
  document.adoptedStyleSheets.push(sheet);
}
