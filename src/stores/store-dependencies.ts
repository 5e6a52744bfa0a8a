import type { i18n } from 'i18next';

import type { Database } from '@/services/db/database';
import type { Adapters } from '@/types/adapters';

/** What every store factory receives. A factory adds the other stores that it reads. */
export type StoreDependencies = { adapters: Adapters; database: Database; i18n: i18n };
