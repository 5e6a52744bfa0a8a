import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FailureScreen } from '@/components/layout/failure-screen';
import { resolveLanguage } from '@/domain/preferences';
import { ApplicationContext } from '@/hooks/use-application';
import { ThemeColorProvider } from '@/hooks/use-theme-color';
import { logError } from '@/lib/logger';
import type { Adapters } from '@/types/adapters';
import type { Application } from '@/types/application';

import { createApplication } from './create-application';
import { createI18n } from './create-i18n';
import { startBackgroundTasks } from './start-background-tasks';

type Startup =
  | { status: 'pending' }
  | { status: 'failed' }
  | { status: 'ready'; application: Application };

type ApplicationProviderProps = { adapters: Adapters; children: ReactNode };

/** Runs the startup sequence behind the splash screen, then renders `children` or a retry. */
export function ApplicationProvider({
  adapters,
  children,
}: ApplicationProviderProps): ReactElement {
  const [i18n] = useState(() =>
    createI18n(resolveLanguage('system', adapters.system.getLanguageCodes())),
  );
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });

  useEffect(() => {
    if (startup.status === 'pending') {
      createApplication(adapters, i18n).then(
        (application) => setStartup({ status: 'ready', application }),
        (error: unknown) => {
          logError('Startup failed', error);
          setStartup({ status: 'failed' });
        },
      );
      return undefined;
    }
    adapters.system.hideSplashScreen();
    return startup.status === 'ready' ? startBackgroundTasks(startup.application) : undefined;
  }, [adapters, i18n, startup]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeColorProvider>
        {startup.status === 'failed' && (
          <FailureScreen kind="startup" onRetry={() => setStartup({ status: 'pending' })} />
        )}
        {startup.status === 'ready' && (
          <ApplicationContext value={startup.application}>{children}</ApplicationContext>
        )}
      </ThemeColorProvider>
    </I18nextProvider>
  );
}
