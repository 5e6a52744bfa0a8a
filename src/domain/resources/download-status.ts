export type DownloadProgress = { receivedBytes: number; totalBytes?: number };

export type DownloadFailure = 'failed' | 'tooLarge';

/** A download that has not succeeded. `active` includes the wait in the queue. */
export type DownloadStatus = ({ kind: 'active' } & DownloadProgress) | { kind: DownloadFailure };

/** Returns a value from 0 to 1, which is 0 while `totalBytes` is unknown. */
export function calculateProgressRatio({ receivedBytes, totalBytes }: DownloadProgress): number {
  return totalBytes ? Math.min(receivedBytes / totalBytes, 1) : 0;
}
