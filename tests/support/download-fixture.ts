import type { ConnectionType } from '@/types/network';

import { createTestPhone, startApplication, type TestPhone } from './test-phone';

/** Starts the application, on `existingPhone` for a restart, and exposes its downloads store. */
export async function createDownloadFixture(existingPhone?: TestPhone) {
  const phone = existingPhone ?? (await createTestPhone());
  const { stores } = await startApplication(phone);

  return {
    phone,
    pdfFiles: phone.adapters.pdfFiles,
    httpClient: phone.adapters.httpClient,
    getState: stores.downloads.getState,
    listSavedIds: () => [...stores.downloads.getState().savedPdfs.keys()],
    listToasts: () => stores.toasts.getState().toasts.map(({ message }) => message),
    setConnectionType: (type: ConnectionType) =>
      stores.environment.getState().setConnectionType(type),
  };
}
