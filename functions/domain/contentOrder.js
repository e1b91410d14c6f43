/**
 * Returns `documents` in the order of `orderedIds`. Those that it does not list, which were added
 * while the editor was reordering, follow in the order of their `position`.
 */
export function sortByIdOrder(documents, orderedIds) {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  const getSortIndex = (document) =>
    indexById.get(document.id) ?? orderedIds.length + document.position;
  return [...documents].sort(
    (first, second) => getSortIndex(first) - getSortIndex(second),
  );
}

/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
