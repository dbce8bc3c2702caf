/** Splits `items` into consecutive slices of at most `maxLength`. No slice is empty. */
export function splitIntoSlices<Item>(items: Item[], maxLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxLength) }, (_, index) =>
    items.slice(index * maxLength, (index + 1) * maxLength),
  );
}
