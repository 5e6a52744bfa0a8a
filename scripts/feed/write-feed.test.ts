import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_FEED_BYTES } from '@/constants/limits';

import { isStarterContentCurrent } from './starter-content';
import {
  BUILD_TIME,
  CALENDAR_ICS,
  createProject,
  removeProjects,
  TIP_PATH,
  TIP_YAML,
} from './test-support';
import { writeFeed } from './write-feed';

afterEach(removeProjects);

const LOCAL_FILES = {
  'resources/guide.yaml': 'order: 1\ncategory: Guides\ntitle: Guide\nfile: guide.pdf\n',
  'files/guide.pdf': '%PDF-1.7 %%EOF',
  'calendar.ics': CALENDAR_ICS,
};

function readText(...segments) {
  return readFileSync(path.join(...segments), 'utf8');
}

test('sets the version to the build time in Unix seconds', async () => {
  const paths = createProject();

  await writeFeed(paths, BUILD_TIME);

  expect(JSON.parse(readText(paths.outputDirectory, 'content.json')).version).toBe(1_799_582_400);
});

test('copies a PDF to the path of its URL', async () => {
  const paths = createProject(LOCAL_FILES);

  const feed = await writeFeed(paths, BUILD_TIME);

  expect(readText(paths.outputDirectory, feed.resources[0].url)).toBe('%PDF-1.7 %%EOF');
});

test('copies the calendar', async () => {
  const paths = createProject(LOCAL_FILES);

  await writeFeed(paths, BUILD_TIME);

  expect(readText(paths.outputDirectory, 'calendar.ics')).toBe(CALENDAR_ICS);
});

test('writes nothing when a source is invalid', async () => {
  const paths = createProject({ [TIP_PATH]: '' });

  await expect(writeFeed(paths, BUILD_TIME)).rejects.toThrow('1 problem');

  expect([existsSync(paths.outputDirectory), existsSync(paths.starterPath)]).toEqual([
    false,
    false,
  ]);
});

test('rejects a truncated calendar', async () => {
  const paths = createProject({ 'calendar.ics': CALENDAR_ICS.slice(0, 100) });

  await expect(writeFeed(paths, BUILD_TIME)).rejects.toThrow(
    'calendar.ics: The file is not a complete',
  );
});

test('rejects a calendar with an event that the app would skip', async () => {
  const paths = createProject({ 'calendar.ics': CALENDAR_ICS.replace(/DTSTART.*\n/, '') });

  await expect(writeFeed(paths, BUILD_TIME)).rejects.toThrow('would skip 1 of its events');
});

test('lists calendar problems together with YAML problems', async () => {
  const paths = createProject({ 'calendar.ics': '<html>', [TIP_PATH]: '' });

  await expect(writeFeed(paths, BUILD_TIME)).rejects.toThrow('2 problems');
});

test('rejects a feed above MAX_FEED_BYTES', async () => {
  const paths = createProject({
    [TIP_PATH]: TIP_YAML.replace('Bills', 'a'.repeat(MAX_FEED_BYTES)),
  });

  await expect(writeFeed(paths, BUILD_TIME)).rejects.toThrow('would exceed the limit');
});

describe('starter content', () => {
  test.each([
    ['has version 0', 'version', 0],
    ['omits local PDFs', 'resources', []],
    ['omits the local calendar', 'calendarFeedUrl', undefined],
  ])('%s', async (_name, field, expected) => {
    const paths = createProject(LOCAL_FILES);

    await writeFeed(paths, BUILD_TIME);

    expect(JSON.parse(readText(paths.starterPath))[field]).toEqual(expected);
  });

  test('is current after a checkout with CRLF', async () => {
    const paths = createProject(LOCAL_FILES);
    const feed = await writeFeed(paths, BUILD_TIME);

    writeFileSync(paths.starterPath, readText(paths.starterPath).replaceAll('\n', '\r\n'));

    expect(isStarterContentCurrent(paths.starterPath, feed)).toBe(true);
  });

  test('is out of date after a tip is removed', async () => {
    const paths = createProject({ [TIP_PATH]: TIP_YAML });
    const feed = await writeFeed(paths, BUILD_TIME);

    expect(isStarterContentCurrent(paths.starterPath, { ...feed, tips: [] })).toBe(false);
  });
});
