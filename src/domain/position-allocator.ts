export type Positioned = { position: number };

type PositionAllocator = {
  /** Returns a value above the `position` of each of `records` and of each reserved record. */
  getNextPosition: (records: readonly Positioned[]) => number;
  /** Keeps the `position` of `deletedRecord` free, because its undo restores that value. */
  reservePosition: (deletedRecord: Positioned) => void;
};

export function createPositionAllocator(): PositionAllocator {
  let maxReservedPosition = -1;

  return {
    getNextPosition: (records) =>
      records.reduce((max, { position }) => Math.max(max, position), maxReservedPosition) + 1,
    reservePosition({ position }) {
      maxReservedPosition = Math.max(maxReservedPosition, position);
    },
  };
}
