import type { i18n as I18n } from 'i18next';

import { openDatabase } from '@/services/db/open-database';
import type { Adapters } from '@/types/adapters';
import type { Application } from '@/types/application';

import { createStores, loadStores } from './create-stores';

/** The work that precedes the first screen. All of it is local, and none of it deletes data. */
export async function createApplication(adapters: Adapters, i18n: I18n): Promise<Application> {
  const database = await openDatabase(await adapters.openSqlConnection());
  const stores = createStores({ adapters, database, i18n });
  stores.profile.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  await loadStores(stores);
  return { adapters, database, i18n, stores };
}
