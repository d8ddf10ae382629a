/** Returns the index of the first element that is not less than `value`, by binary search. */
export function findLowerBound(sortedValues: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedValues[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
