import type { Office } from '../content/item-schemas';
import { isPostalPrefix, normalizePostalCode } from '../postal-code';
import { computeDistanceKm, type Coordinates, sortByDistance } from './distance';
import { findPostalArea } from './postal-area';

const SUGGESTION_COUNT = 3;

export type OfficeResult = {
  office: Office;
  distance: { kilometres: number; isApproximate: boolean } | null;
  isNearest: boolean;
};

export type OfficeSearch = {
  /** `invalid` lists every office, and `noMatch` the nearest ones to `postalAreaPrefix`. */
  status: 'success' | 'invalid' | 'noMatch';
  results: OfficeResult[];
  postalAreaPrefix?: string;
};

type OfficeQuery = { postalText: string; position: Coordinates | null; locale: string };

function rankByName(offices: readonly Office[], locale: string): OfficeResult[] {
  const collator = new Intl.Collator(locale);
  return [...offices]
    .sort((first, second) => collator.compare(first.name, second.name))
    .map((office) => ({ office, distance: null, isNearest: false }));
}

function rankByDistance(
  offices: readonly Office[],
  origin: Coordinates & { isApproximate?: boolean },
): OfficeResult[] {
  return sortByDistance(offices, origin).map((office, index) => ({
    office,
    distance: {
      kilometres: computeDistanceKm(origin, office),
      isApproximate: Boolean(origin.isApproximate || office.isLocationApproximate),
    },
    isNearest: index === 0,
  }));
}

function suggestOffices(offices: readonly Office[], postalPrefix: string): OfficeSearch {
  const area = findPostalArea(postalPrefix);
  if (!area) return { status: 'noMatch', results: [] };

  const results = rankByDistance(offices, { ...area.centre, isApproximate: true });
  return {
    status: 'noMatch',
    results: results.slice(0, SUGGESTION_COUNT),
    postalAreaPrefix: area.prefix,
  };
}

/** Filters `offices` by `postalText`, ordered by distance from `position`, or else by name. */
export function searchOffices(
  offices: readonly Office[],
  { postalText, position, locale }: OfficeQuery,
): OfficeSearch {
  const results = position ? rankByDistance(offices, position) : rankByName(offices, locale);
  const postalPrefix = normalizePostalCode(postalText);
  if (postalPrefix === '') return { status: 'success', results };
  if (!isPostalPrefix(postalPrefix)) return { status: 'invalid', results };

  const matches = results.filter(({ office }) =>
    normalizePostalCode(office.postalCode ?? '').startsWith(postalPrefix),
  );
  return matches.length > 0
    ? { status: 'success', results: matches }
    : suggestOffices(offices, postalPrefix);
}

/** Returns the result for `officeId`, or else the nearest result, or else the only result. */
export function findFeaturedResult(
  results: readonly OfficeResult[],
  officeId: string | null,
): OfficeResult | undefined {
  return (
    results.find(({ office }) => office.id === officeId) ??
    results.find(({ isNearest }) => isNearest || results.length === 1)
  );
}
