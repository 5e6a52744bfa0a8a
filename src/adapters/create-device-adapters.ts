import Constants from 'expo-constants';

import { buildFeedUrl } from '@/domain/content/feed-url';
import type { Adapters } from '@/types/adapters';

import { excludeFilesFromBackup } from './backup.adapter';
import { BrowserView, clearAndroidCookies } from './browser-view.adapter';
import { createCalendarAdapter } from './calendar.adapter';
import { DateTimePicker } from './date-time-picker.adapter';
import { createHttpClient } from './http.adapter';
import { createLocationAdapter } from './location.adapter';
import { createMailAdapter } from './mail.adapter';
import { createNetworkAdapter } from './network.adapter';
import { createOfficeMapAdapter } from './office-map.adapter';
import { createPdfFileAdapter } from './pdf-files.adapter';
import { PdfView } from './pdf-view.adapter';
import { createPhotoAdapter } from './photos.adapter';
import { createPushService } from './push.adapter';
import { openSqlConnection } from './sqlite.adapter';
import { createSystemAdapter } from './system.adapter';

export function createDeviceAdapters(): Adapters {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    feedUrl: buildFeedUrl(process.env.EXPO_PUBLIC_FEED_URL, !__DEV__),
    system: createSystemAdapter(),
    openSqlConnection,
    excludeFilesFromBackup,
    clearAndroidCookies,
    httpClient: createHttpClient(),
    network: createNetworkAdapter(),
    photos: createPhotoAdapter(),
    location: createLocationAdapter(),
    officeMap: createOfficeMapAdapter(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    mail: createMailAdapter(),
    calendar: createCalendarAdapter(),
    pdfFiles: createPdfFileAdapter(),
    pushService: createPushService(),
    DateTimePicker,
    PdfView,
    BrowserView,
  };
}
