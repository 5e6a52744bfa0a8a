import { startTransition, useEffect, useState } from 'react';

const INITIAL_ROW_LIMIT = 14;
const ROWS_PER_FRAME = 6;

/**
 * Returns how many of `rowCount` rows to mount. A sortable list is not virtualized, so one
 * screenful mounts first and the remaining rows follow in batches, between which input is handled.
 */
export function useRowLimit(rowCount: number): number {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);

  useEffect(() => {
    // The limit ends above `rowCount`, so that an undo does not unmount the last row.
    if (rowLimit > rowCount) return undefined;
    const frameId = requestAnimationFrame(() => {
      startTransition(() => setRowLimit(rowLimit + ROWS_PER_FRAME));
    });
    return () => cancelAnimationFrame(frameId);
  }, [rowLimit, rowCount]);

  return rowLimit;
}
