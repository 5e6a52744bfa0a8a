import { type Dirent, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Stage, STAGES } from '@/domain/deployment-stage';

import type { CompileContext } from './content-error';

export const CENTRE_FILE_NAME = 'centre.yaml';
export const CALENDAR_FILE_NAME = 'calendar.ics';
export const PDF_DIRECTORY = 'files';

const COLLECTION_DIRECTORIES = {
  tips: 'tips',
  templates: 'templates',
  resources: 'resources',
  offices: 'offices',
  parcelSections: 'parcel-sections',
  helpLines: 'help-lines',
  mailingDeadlines: 'mailing-deadlines',
} as const;
export type Collection = keyof typeof COLLECTION_DIRECTORIES;

export type SourceFile = { id: string; filePath: string; stage?: Stage };

const ID_PATTERN = /^[a-z0-9]+(?:-[a-z0-9]+)*$/;

// Files that operating systems and editors create on their own.
const IGNORED_NAME_PATTERN = /^\.|^~\$|~$|^thumbs\.db$|^desktop\.ini$/i;

/** Reports entries that no collection reads, such as a misspelled directory. */
export function checkRootEntries(context: CompileContext): void {
  const fileNames = [CENTRE_FILE_NAME, CALENDAR_FILE_NAME];
  const directoryNames = [PDF_DIRECTORY, ...Object.values(COLLECTION_DIRECTORIES)];
  for (const entry of listEntries(context, '.')) {
    const knownNames = entry.isDirectory() ? directoryNames : fileNames;
    if (knownNames.includes(entry.name)) continue;
    const message = `Unknown file or directory. Move it, or rename it to one of: ${knownNames.join(', ')}.`;
    context.problems.push({ filePath: entry.name, message });
  }
}

/** Returns the files of `collection`, sorted by stage and then by name. */
export function listSourceFiles(context: CompileContext, collection: Collection): SourceFile[] {
  const directory = COLLECTION_DIRECTORIES[collection];
  if (collection !== 'tips' && collection !== 'templates') return listYamlFiles(context, directory);

  const filesByStage = new Map<Stage, SourceFile[]>();
  for (const entry of listEntries(context, directory)) {
    const filePath = `${directory}/${entry.name}`;
    const stage = STAGES.find((name) => name === entry.name);
    if (stage && entry.isDirectory()) {
      const files = listYamlFiles(context, filePath).map((file) => ({ ...file, stage }));
      filesByStage.set(stage, files);
    } else {
      const fix = entry.isDirectory()
        ? 'Unknown stage directory. Rename it to'
        : 'The file is outside a stage directory. Move it into';
      context.problems.push({ filePath, message: `${fix} one of: ${STAGES.join(', ')}.` });
    }
  }
  return STAGES.flatMap((stage) => filesByStage.get(stage) ?? []);
}

/** Sorts by code unit, so that the order is the same on every platform and in every locale. */
export function listEntries({ contentDirectory }: CompileContext, directory: string): Dirent[] {
  const directoryPath = path.join(contentDirectory, directory);
  if (!statSync(directoryPath, { throwIfNoEntry: false })?.isDirectory()) return [];
  return readdirSync(directoryPath, { withFileTypes: true })
    .filter((entry) => !IGNORED_NAME_PATTERN.test(entry.name))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

function listYamlFiles(context: CompileContext, directory: string): SourceFile[] {
  const files: SourceFile[] = [];
  for (const entry of listEntries(context, directory)) {
    const filePath = `${directory}/${entry.name}`;
    const message = describeNameProblem(entry);
    if (message) context.problems.push({ filePath, message });
    else files.push({ id: path.parse(entry.name).name, filePath });
  }
  return files;
}

function describeNameProblem(entry: Dirent): string | undefined {
  const { name: id, ext: extension } = path.parse(entry.name);
  if (entry.isDirectory()) return 'Unexpected directory. Move its files up one level.';
  if (extension !== '.yaml') {
    return `Expected the extension .yaml. Rename the file to ${path.basename(id, '.yaml')}.yaml, or move it out of this directory.`;
  }
  if (!ID_PATTERN.test(id)) {
    return 'The file name is not a valid id. Use only a-z, 0-9 and hyphens before .yaml.';
  }
  return undefined;
}
