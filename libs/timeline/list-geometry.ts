interface ListLayouts {
  getLayout(index: number): { y: number } | undefined;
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
