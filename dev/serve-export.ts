// Serves the exported preview (dev/dist) and the feed, for the browser tests.
import path from 'node:path';

import express from 'express';

import { createFeedServer } from './feed-server/create-feed-server';
import { APP_PORT, FEED_PORT } from './ports';

const exportDirectory = path.join(__dirname, 'dist');

createFeedServer('content').listen(FEED_PORT, 'localhost');
express()
  .use(express.static(exportDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }))
  .listen(APP_PORT, 'localhost');
