import type { ComponentType } from 'react';

import type { BrowserViewProps } from './browser-view';
import type { CalendarAdapter } from './calendar';
import type { DateTimePickerProps } from './date-time-picker';
import type { HttpClient } from './http';
import type { LocationAdapter } from './location';
import type { MailAdapter } from './mail';
import type { NetworkAdapter } from './network';
import type { OfficeMapAdapter } from './office-map';
import type { PdfFileAdapter, PdfViewProps } from './pdf';
import type { PhotoAdapter } from './photos';
import type { PushService } from './push';
import type { SqlConnection } from './sql';
import type { SystemAdapter } from './system';

/** Everything that the app needs from a device. The entry point supplies it. */
export type Adapters = {
  appVersion: string;
  /** The URL of content.json, or null in a build without a feed. */
  feedUrl: string | null;
  system: SystemAdapter;
  openSqlConnection: () => Promise<SqlConnection>;
  excludeFilesFromBackup: () => Promise<void>;
  /** Deletes the web view's cookies. iOS never persists them. */
  clearAndroidCookies: () => void;
  httpClient: HttpClient;
  network: NetworkAdapter;
  photos: PhotoAdapter;
  location: LocationAdapter;
  officeMap: OfficeMapAdapter;
  mail: MailAdapter;
  calendar: CalendarAdapter;
  pdfFiles: PdfFileAdapter;
  pushService: PushService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  BrowserView: ComponentType<BrowserViewProps>;
};
