/** react-native-web styles a scroll view with `scrollEnabled={false}` this way. */
function isScrollDisabled(target: EventTarget): boolean {
  if (!(target instanceof HTMLElement)) return false;
  const { overflowY, touchAction } = getComputedStyle(target);
  return overflowY === "hidden" && touchAction === "none";
}

/**
 * Applies `scrollEnabled={false}` to a touch in progress, as a phone does. A browser decides at
 * the start of the touch, and would cancel a drag that begins after a hold.
 */
export function registerScrollLock(): void {
  document.addEventListener(
    "touchmove",
    (event) => {
      if (event.cancelable && event.composedPath().some(isScrollDisabled)) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
