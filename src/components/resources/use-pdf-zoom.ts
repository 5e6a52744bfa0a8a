import { useState } from 'react';

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;
const SCALE_EPSILON = 0.001;

type PdfZoom = {
  /** The view's `scale` prop. A pinch does not change it, since Android reloads on each change. */
  requestedScale: number;
  currentScale: number;
  changeScale: (delta: number) => void;
  handleScaleChange: (scale: number) => void;
};

export function usePdfZoom(): PdfZoom {
  const [requestedScale, setRequestedScale] = useState(MIN_SCALE);
  const [currentScale, setCurrentScale] = useState(MIN_SCALE);

  return {
    requestedScale,
    currentScale,
    changeScale(delta) {
      const scale = Math.min(Math.max(currentScale + delta, MIN_SCALE), MAX_SCALE);
      setCurrentScale(scale);
      // After a pinch, `scale` can equal the previous request, and the view ignores an unchanged prop.
      setRequestedScale(scale === requestedScale ? scale + SCALE_EPSILON : scale);
    },
    // Rounding to one decimal avoids a render on every frame of a pinch.
    handleScaleChange: (scale) => setCurrentScale(Math.round(scale * 10) / 10),
  };
}
