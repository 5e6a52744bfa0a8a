const printWarning = console.warn;

// The app logs each failure that a test injects. Any other warning is still printed.
beforeEach(() => {
  jest
    .spyOn(console, 'warn')
    .mockImplementation((...values) => {
      if (!String(values[0]).startsWith('[porchlight]')) printWarning(...values);
    })
    .mockClear();
});
