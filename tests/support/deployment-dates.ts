import fc from 'fast-check';

export function buildDates(start: string | null, end: string | null) {
  return { startAt: start ? new Date(start) : null, returnAt: end ? new Date(end) : null };
}

const instantArbitrary = fc.date({
  min: new Date('2024-01-01'),
  max: new Date('2027-01-01'),
  noInvalidDate: true,
});

/** Two distinct instants, the earlier one first. */
export const instantPairArbitrary = fc
  .uniqueArray(instantArbitrary, { minLength: 2, maxLength: 2, selector: Number })
  .map((instants) => instants.sort((first, second) => Number(first) - Number(second)));

export const datesArbitrary = instantPairArbitrary.map(([startAt, returnAt]) => ({
  startAt,
  returnAt,
}));
