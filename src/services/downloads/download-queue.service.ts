import { Semaphore } from 'async-mutex';

import {
  exceedsSizeLimit,
  needsConfirmation,
  sumSizes,
  type TotalSize,
} from '@/domain/resources/download-size';
import type { DownloadStatus } from '@/domain/resources/download-status';
import type { PdfSource } from '@/domain/resources/pdf';
import { logError } from '@/lib/logger';
import type { HttpClient } from '@/types/http';
import type { ConnectionType } from '@/types/network';
import type { TransferOptions } from '@/types/pdf';

import { PdfTooLargeError } from './pdf-transfer.service';

const MAX_CONCURRENT_DOWNLOADS = 3;

export type DownloadResult = { status: 'ended' } | { status: 'needsConfirmation'; size: TotalSize };

type Job = { source: PdfSource; controller: AbortController };

type Dependencies = {
  httpClient: HttpClient;
  getConnectionType: () => ConnectionType;
  savePdf: (source: PdfSource, options: TransferOptions) => Promise<void>;
  /** `status` is null after a success or a cancellation. */
  onStatusChange: (id: string, status: DownloadStatus | null) => void;
};

type DownloadQueue = {
  /** Skips each source that is already queued. Never rejects. */
  enqueueDownloads: (
    sources: readonly PdfSource[],
    isConfirmed: boolean,
  ) => Promise<DownloadResult>;
  cancelDownload: (id: string) => void;
  /** Resolves when no download writes to disk any more. */
  cancelAllDownloads: () => Promise<void>;
};

export function createDownloadQueue({
  httpClient,
  getConnectionType,
  savePdf,
  onStatusChange,
}: Dependencies): DownloadQueue {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const jobs = new Map<string, Job>();

  function setStatus(job: Job, status: DownloadStatus | null): void {
    const { id } = job.source;
    // A cancelled job ends asynchronously, possibly after a new job has started for `id`.
    if (jobs.get(id) !== job) return;
    if (status?.kind !== 'active') jobs.delete(id);
    onStatusChange(id, status);
  }

  function cancelDownload(id: string): void {
    const job = jobs.get(id);
    if (!job) return;
    job.controller.abort();
    setStatus(job, null);
  }

  async function prepareJob(source: PdfSource): Promise<Job> {
    const job = { source, controller: new AbortController() };
    jobs.set(source.id, job);
    setStatus(job, { kind: 'active', receivedBytes: 0 });
    try {
      const contentLength = await httpClient.getContentLength(source.url);
      job.source = { ...source, sizeBytes: contentLength ?? source.sizeBytes };
    } catch (error) {
      // Some servers reject HEAD and still answer GET.
      logError('getContentLength failed', error);
    }
    if (exceedsSizeLimit(job.source.sizeBytes)) setStatus(job, { kind: 'tooLarge' });
    return job;
  }

  async function runJob(job: Job, isConfirmed: boolean): Promise<void> {
    const { source, controller } = job;
    if (controller.signal.aborted) return;
    try {
      if (!isConfirmed && needsConfirmation(sumSizes([source]), getConnectionType())) {
        throw new Error('connectionType changed to "cellular" before an unconfirmed download');
      }
      await savePdf(source, {
        signal: controller.signal,
        onProgress: ({ receivedBytes, totalBytes = source.sizeBytes }) =>
          setStatus(job, { kind: 'active', receivedBytes, totalBytes }),
      });
      setStatus(job, null);
    } catch (error) {
      if (controller.signal.aborted) return;
      logError('PDF download failed', error);
      setStatus(job, { kind: error instanceof PdfTooLargeError ? 'tooLarge' : 'failed' });
    }
  }

  return {
    async enqueueDownloads(sources, isConfirmed) {
      const newSources = sources.filter(({ id }) => !jobs.has(id));
      const preparedJobs = await Promise.all(newSources.map(prepareJob));
      const activeJobs = preparedJobs.filter((job) => jobs.get(job.source.id) === job);

      const size = sumSizes(activeJobs.map(({ source }) => source));
      if (!isConfirmed && needsConfirmation(size, getConnectionType())) {
        for (const job of activeJobs) setStatus(job, null);
        return { status: 'needsConfirmation', size };
      }
      await Promise.all(
        activeJobs.map((job) => semaphore.runExclusive(() => runJob(job, isConfirmed))),
      );
      return { status: 'ended' };
    },
    cancelDownload,
    async cancelAllDownloads() {
      for (const id of jobs.keys()) cancelDownload(id);
      await semaphore.waitForUnlock(MAX_CONCURRENT_DOWNLOADS);
    },
  };
}
