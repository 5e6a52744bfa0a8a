export type OfficeMapAdapter = {
  /** Deletes the cached tiles, which reveal the areas that the user has viewed. */
  clearCache: () => Promise<void>;
};
