import { useMemo, useState } from 'react';

import { findFeaturedResult, type OfficeResult } from '@/domain/offices/office-search';

type Selection = {
  results: readonly OfficeResult[];
  selectedOfficeId: string;
  featuredOfficeId: string | null;
};

type OfficeSelection = {
  /** The result shown as a card under the map. */
  featuredResult: OfficeResult | undefined;
  /** The office that is highlighted, both on the map and in the list. */
  selectedOfficeId: string | undefined;
  /** Highlights the office and moves it to the card. */
  featureOffice: (officeId: string) => void;
  /** Highlights the office and moves no row, so that a double tap hits the same row twice. */
  selectOffice: (officeId: string) => void;
};

/** A selection lasts until `results` changes. */
export function useOfficeSelection(results: readonly OfficeResult[]): OfficeSelection {
  const [lastSelection, setSelection] = useState<Selection | null>(null);

  return useMemo(() => {
    const selection = lastSelection?.results === results ? lastSelection : null;
    const featuredOfficeId = selection?.featuredOfficeId ?? null;
    const featuredResult = findFeaturedResult(results, featuredOfficeId);

    return {
      featuredResult,
      selectedOfficeId: selection?.selectedOfficeId ?? featuredResult?.office.id,
      featureOffice: (officeId) =>
        setSelection({ results, selectedOfficeId: officeId, featuredOfficeId: officeId }),
      selectOffice: (officeId) =>
        setSelection({ results, selectedOfficeId: officeId, featuredOfficeId }),
    };
  }, [lastSelection, results]);
}
