interface ListLayouts {
  getLayout(index: number): { y: number; height: number } | undefined;
}

interface ScrollingList {
  getAbsoluteLastScrollOffset(): number;
  getFirstItemOffset(): number;
}

/** Returns the top edge of the viewport in the coordinates of `getLayout`. */
export function getScrollOffset(list: ScrollingList): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

/** Returns the index of the last item that starts at or above `offset`, by binary search. */
export function findIndexAtOffset(list: ListLayouts, itemCount: number, offset: number): number {
  let lowIndex = 0;
  let highIndex = itemCount - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((list.getLayout(middleIndex)?.y ?? Infinity) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

interface PinnedHeader {
  index: number;
  /** The scroll offset at which the next header reaches this one. Undefined for the last header. */
  pushOffset?: number;
}

/** Returns the last header that starts at or above `offset`, or undefined during overscroll. */
export function findPinnedHeader(
  list: ListLayouts,
  headerIndices: number[],
  offset: number,
): PinnedHeader | undefined {
  function getLayout(dayIndex: number) {
    const index = headerIndices[dayIndex];
    return index === undefined ? undefined : list.getLayout(index);
  }

  const dayIndex = findIndexAtOffset({ getLayout }, headerIndices.length, offset);
  const index = headerIndices[dayIndex];
  const layout = getLayout(dayIndex);
  if (index === undefined || !layout || offset < layout.y) return undefined;
  const nextLayout = getLayout(dayIndex + 1);
  return { index, pushOffset: nextLayout && nextLayout.y - layout.height };
}
