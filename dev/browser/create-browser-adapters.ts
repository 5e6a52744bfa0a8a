import type { Adapters } from '@/types/adapters';

import { createFakeAdapters } from '../fakes/create-fake-adapters';
import type { SimulatedDevice } from '../fakes/simulated-device';
import { applyStorageLimit } from '../fakes/storage-limit';
import { FEED_PORT } from '../ports';
import { openBrowserDatabase } from './browser-database';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { createBrowserHttpClient } from './browser-http-client';
import { createBrowserOfficeMap } from './browser-office-map';
import { createBrowserPdfFiles } from './browser-pdf-files';
import { BrowserPdfView } from './browser-pdf-view';
import { createBrowserPhotos } from './browser-photos';
import { createFrameBrowserView } from './frame-browser-view';

export function createBrowserAdapters(device: SimulatedDevice): Adapters {
  const fakes = createFakeAdapters(device);
  return {
    ...fakes,
    feedUrl: device.getState().hasFeedUrl ? `http://localhost:${FEED_PORT}/content.json` : null,
    openSqlConnection: async () =>
      applyStorageLimit(await openBrowserDatabase(fakes.system.getNow()), device),
    httpClient: createBrowserHttpClient(device),
    photos: createBrowserPhotos(device),
    officeMap: createBrowserOfficeMap(device),
    pdfFiles: createBrowserPdfFiles(device),
    DateTimePicker: BrowserDateTimePicker,
    PdfView: BrowserPdfView,
    BrowserView: createFrameBrowserView(device),
  };
}
