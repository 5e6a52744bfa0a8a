import type { ChecklistItem } from './checklist';
import type { Positioned } from './position-allocator';

export function sortByPosition<Element extends Positioned>(
  elements: readonly Element[],
): Element[] {
  return [...elements].sort((first, second) => first.position - second.position);
}

/**
 * Returns `items` with `itemId` at `toIndex`, clamped to the array's bounds. The items exchange
 * their existing `position` values, so that a deleted item's value stays free for its undo.
 */
export function reorderItems(
  items: ChecklistItem[],
  itemId: string,
  toIndex: number,
): ChecklistItem[] {
  const movedItem = items.find(({ id }) => id === itemId);
  if (!movedItem) return items;

  const reorderedItems = items.filter((item) => item !== movedItem);
  reorderedItems.splice(Math.max(toIndex, 0), 0, movedItem);
  return reorderedItems.map((item, index) => {
    const { position } = items[index] ?? item;
    return position === item.position ? item : { ...item, position };
  });
}
