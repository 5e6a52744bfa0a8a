// `npm run dev`: the feed server and the browser preview.
import { spawn } from 'node:child_process';

import { createFeedServer } from './feed-server/create-feed-server';
import { APP_PORT, FEED_PORT } from './ports';

function startExpo(): void {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(APP_PORT)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGINT', () => expo.kill());
  process.on('SIGTERM', () => expo.kill());
}

createFeedServer('content').listen(FEED_PORT, 'localhost', (error) => {
  if (error) {
    console.error(`The feed server cannot listen on port ${FEED_PORT}: ${error.message}`);
    process.exit(1);
  }
  console.log(`Porchlight: http://localhost:${APP_PORT}`);
  console.log(`Content feed: http://localhost:${FEED_PORT}/content.json`);
  startExpo();
});
