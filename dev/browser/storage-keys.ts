export const DEVICE_STORAGE_KEY = 'porchlight-device';

/** Holds the `SampleDataOptions` to insert at the next launch. */
export const SAMPLE_DATA_STORAGE_KEY = 'porchlight-sample-data';
