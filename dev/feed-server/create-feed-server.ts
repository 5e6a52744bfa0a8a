import path from 'node:path';

import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';

import { compileContent } from '../../scripts/feed/compile-content';
import { buildSampleCalendar } from './sample-calendar';
import { addSampleContent } from './sample-feed';
import { createSampleResourceRouter } from './sample-resource-router';
import { sendBody } from './send-body';

const SIGN_IN_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';

const handleFailureScenario: RequestHandler = (request, response, next) => {
  const { scenario } = request.query;
  if (scenario === 'serverError') response.sendStatus(500);
  else if (scenario === 'signInPage') response.type('html').send(SIGN_IN_PAGE);
  else if (scenario !== 'timeout') next();
};

/** Serves `contentDirectory` with sample content. Each request compiles the current sources. */
export function createFeedServer(contentDirectory: string): Express {
  const server = express().use(cors(), handleFailureScenario, createSampleResourceRouter());
  let published = { document: '', version: 0 };

  server.get('/content.json', (request, response) => {
    const feed = addSampleContent(compileContent(contentDirectory).feed, new Date());
    const document = JSON.stringify(feed);
    if (document !== published.document) published = { document, version: Date.now() };
    const overrides =
      request.query.scenario === 'lowerVersion'
        ? { version: 1, tips: [] }
        : { version: published.version };
    sendBody(response, 'json', JSON.stringify({ ...feed, ...overrides }));
  });

  server.get('/sample-calendar.ics', (_request, response) => {
    sendBody(response, 'text/calendar', buildSampleCalendar(new Date()));
  });

  server.get('/*outputPath', (request, response) => {
    const { files } = compileContent(contentDirectory);
    const file = files.find(({ outputPath }) => `/${outputPath}` === decodeURI(request.path));
    if (file) response.sendFile(path.resolve(file.sourcePath));
    else response.sendStatus(404);
  });

  return server;
}
