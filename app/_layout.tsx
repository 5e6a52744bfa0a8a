import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/layout/app-shell';
import { FailureScreen } from '@/components/layout/failure-screen';
import { useAppStore } from '@/hooks/use-application';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen kind="render" onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactElement {
  const isOnboarded = useAppStore('profile', (state) => state.preferences.isOnboarded);

  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
