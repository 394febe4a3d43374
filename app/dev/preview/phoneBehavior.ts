import { Dimensions } from 'react-native';

const MAX_TAP_DISTANCE_PIXELS = 10;

/** react-native-web always reports a font scale of 1. reactNative.js applies each text's own limit. */
function emulateFontScale(fontScale: number): void {
  const setFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}

/** A browser scrolls even a clipped view to reveal a focused control, which would displace a sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

/** A mouse drag ends with a click, whereas on a phone a swipe cancels the press. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  const stopDragClick = (event: MouseEvent): void => {
    const distancePixels = Math.hypot(event.x - start.x, event.y - start.y);
    // detail is 0 for a click from the keyboard.
    if (event.detail > 0 && distancePixels > MAX_TAP_DISTANCE_PIXELS) event.stopPropagation();
  };
  document.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  document.addEventListener('click', stopDragClick, { capture: true });
}

/** Removes the differences between a browser and a phone that the app would otherwise have to know about. */
export function emulatePhoneBehavior(fontScale: number): void {
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
  suppressClickAfterDrag();
  emulateFontScale(fontScale);
}
