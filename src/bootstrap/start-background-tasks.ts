import { runInBackground } from '@/lib/logger';
import { startReminderSync } from '@/services/reminders/reminder-sync.service';
import type { Application, Stores } from '@/types/application';

async function refreshStaleFeeds({ content, events }: Stores): Promise<void> {
  // The content feed names the calendar's URL.
  await content.getState().refreshStaleContent();
  await events.getState().refreshStaleEvents();
}

/** Keeps the time, the feeds and the reminders current. Returns the function that stops it. */
export function startBackgroundTasks(application: Application): () => void {
  const { adapters, stores } = application;
  const checkFeeds = (): void => runInBackground('refreshStaleFeeds', refreshStaleFeeds(stores));

  const stopFunctions = [
    adapters.system.subscribeToResume(() => {
      stores.environment.getState().refreshEnvironment();
      stores.profile.getState().refreshLanguage();
      checkFeeds();
    }),
    adapters.network.subscribe((connectionType) => {
      const wasOffline = stores.environment.getState().connectionType === 'offline';
      stores.environment.getState().setConnectionType(connectionType);
      if (wasOffline && connectionType !== 'offline') checkFeeds();
    }),
    startReminderSync(application),
  ];

  runInBackground('excludeFilesFromBackup', adapters.excludeFilesFromBackup());
  checkFeeds();

  return () => stopFunctions.forEach((stop) => stop());
}
