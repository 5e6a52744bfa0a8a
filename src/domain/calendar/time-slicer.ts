const TIME_SLICE_MS = 10;

export type YieldIfDue = () => Promise<void>;

/** Returns a function that yields to the event loop once TIME_SLICE_MS of work has elapsed. */
export function createTimeSlicer(): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    // A timer is required: microtasks run before input and rendering.
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}
