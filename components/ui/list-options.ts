/** For a FlashList that must not keep its first visible row in place when its data changes. */
export const NO_SCROLL_ANCHOR = { disabled: true };
