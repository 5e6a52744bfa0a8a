import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileContent, type CompiledContent } from './compile-content';
import type { FeedPaths } from './write-feed';

type SourceFiles = Record<string, string | Buffer>;

export const TIP_PATH = 'tips/pre/plan-ahead.yaml';

export const TIP_YAML = `order: 1
publishedAt: 2027-01-10
title:
  en: Plan ahead
  fr: Préparez-vous
summary:
  en: Start early.
  fr: Commencez tôt.
body:
  en: |
    Make a list.

    - Bills
  fr: |
    Faites une liste.

    - Factures
`;

export const OFFICE_YAML = 'name: Kingston\nlatitude: 44.2\nlongitude: -76.5\n';

export const CALENDAR_ICS = `BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Example//EN
BEGIN:VEVENT
UID:coffee@example.org
DTSTAMP:20270101T000000Z
DTSTART:20270115T150000Z
DTEND:20270115T160000Z
SUMMARY:Coffee morning
END:VEVENT
END:VCALENDAR
`;

export const BUILD_TIME = new Date('2027-01-10T12:00:00Z');

const temporaryDirectories: string[] = [];

/** Creates a temporary project whose content is `files` plus a default centre.yaml. */
export function createProject(files: SourceFiles = {}): FeedPaths {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-feed-'));
  temporaryDirectories.push(rootDirectory);

  const contentDirectory = path.join(rootDirectory, 'content');
  const allFiles = { 'centre.yaml': 'contactAddress: centre@example.org\n', ...files };
  for (const [filePath, data] of Object.entries(allFiles)) {
    const absolutePath = path.join(contentDirectory, filePath);
    mkdirSync(path.dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, data);
  }
  return {
    contentDirectory,
    outputDirectory: path.join(rootDirectory, 'feed'),
    starterPath: path.join(rootDirectory, 'starter-content.json'),
  };
}

export function compileFiles(files: SourceFiles): CompiledContent {
  return compileContent(createProject(files).contentDirectory);
}

export function removeProjects(): void {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
}
