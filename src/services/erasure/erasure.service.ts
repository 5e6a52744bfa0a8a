import { loadStores } from '@/bootstrap/create-stores';
import { logError } from '@/lib/logger';
import { createErasureRepository } from '@/services/db/repositories/erasure.repository';
import type { Application, Stores } from '@/types/application';

/** A pending undo holds a deleted record and would write it back. */
function dismissAllToasts(stores: Stores): void {
  const { toasts, dismissToast } = stores.toasts.getState();
  for (const { id } of toasts) dismissToast(id);
}

/**
 * Removes everything that the user created. Every step is idempotent, and the profile goes last:
 * after a failure or an interruption, Settings is still reachable for another attempt.
 */
export async function eraseUserData({ adapters, database, stores }: Application): Promise<void> {
  const repository = createErasureRepository(database);

  dismissAllToasts(stores);
  // While `pushEnabled` is true, reloading the stores schedules the reminders again.
  await stores.profile
    .getState()
    .updatePreferences({ pushEnabled: false })
    .catch((error: unknown) => logError('Setting pushEnabled to false failed', error));

  try {
    // A failure outside the database must not prevent the erasure of the records.
    const results = await Promise.allSettled([
      stores.downloads.getState().deleteAllDownloads(),
      adapters.photos.deletePhotos(null),
      adapters.officeMap.clearCache(),
      adapters.pushService.unregister(),
    ]);
    await repository.eraseAllExceptProfile();
    adapters.clearAndroidCookies();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  } finally {
    dismissAllToasts(stores);
    await loadStores(stores);
  }

  await repository.eraseAll();
  await loadStores(stores);
  dismissAllToasts(stores);
}
