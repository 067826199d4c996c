import { Dimensions, type ScaledSize, type TextProps } from "react-native";

declare global {
  /** Set by screenshot tests to approximate the phone's text size setting. */
  var WAYLARK_FONT_SCALE: number | undefined;
}

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], span, input, textarea';

/** react-native-web drops the scaling props, so they are read from the element's React fiber. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  // A string type is the enclosing DOM element.
  for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Scales text and `useWindowDimensions().fontScale` by WAYLARK_FONT_SCALE, if it is set. */
export function applyPresetFontScale(): void {
  const fontScale = globalThis.WAYLARK_FONT_SCALE;
  if (!fontScale) return;

  const setFontScale = (size: ScaledSize) => Object.assign(size, { fontScale });
  setFontScale(Dimensions.get("window"));
  Dimensions.addEventListener("change", ({ window }) => setFontScale(window));

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      // The system's tab bar keeps its size.
      if (scaledElements.has(element) || element.closest('[role="tablist"]')) continue;
      scaledElements.add(element);
      scaleText(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
