import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Adapters } from '@/types/adapters';

import { ApplicationProvider } from './application-provider';

// The router's own entry cannot receive adapters, and its `root` option cannot leave dev/.
const routeContext = require.context('../../app', true, /\.tsx$/);

export function ApplicationRoot({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <ApplicationProvider adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </ApplicationProvider>
  );
}
