import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { exceedsSizeLimit, MAX_PDF_MEGABYTES } from '@/domain/resources/download-size';
import { isCompletePdf, MARKER_SEARCH_BYTES } from '@/domain/resources/pdf';

import type { CompileContext } from './content-error';
import { readCollection, sortByOrder } from './read-collection';
import { listEntries, PDF_DIRECTORY, type SourceFile } from './source-layout';
import { type ResourceSource, resourceSourceSchema } from './source-schemas';

/** `sourcePath` is absolute. `outputPath` is relative to content.json, with forward slashes. */
export type FeedFile = { sourcePath: string; outputPath: string };

type ResourceItem = SourceFile & ResourceSource;
type PdfFile = FeedFile & { sizeBytes: number };

const HASH_LENGTH = 10;

/** Returns the resources, still with `{ en, fr }` values, and the PDFs that they refer to. */
export function compileResources(context: CompileContext): {
  resources: object[];
  files: FeedFile[];
} {
  const initialProblemCount = context.problems.length;
  const items = sortByOrder(readCollection(context, 'resources', resourceSourceSchema));
  checkCategories(context, items);

  const resources: object[] = [];
  const filesByOutputPath = new Map<string, FeedFile>();
  for (const item of items) {
    if (!item.file) {
      resources.push({ ...item, kind: item.pdfUrl ? 'pdf' : 'web', url: item.pdfUrl ?? item.url });
      continue;
    }
    const englishPdf = readPdfFile(context, item, item.file.en);
    const frenchPdf =
      item.file.fr === item.file.en ? englishPdf : readPdfFile(context, item, item.file.fr);
    if (!englishPdf || !frenchPdf) continue;

    for (const { sourcePath, outputPath } of [englishPdf, frenchPdf]) {
      filesByOutputPath.set(outputPath, { sourcePath, outputPath });
    }
    resources.push({
      ...item,
      kind: 'pdf',
      url: { en: `./${englishPdf.outputPath}`, fr: `./${frenchPdf.outputPath}` },
      sizeBytes: { en: englishPdf.sizeBytes, fr: frenchPdf.sizeBytes },
    });
  }

  // The PDF of an invalid resource would be reported as unused.
  if (context.problems.length === initialProblemCount) checkUnusedFiles(context, items);
  return { resources, files: [...filesByOutputPath.values()] };
}

/** Describes why the app would refuse to save `bytes`, or returns null. */
function findPdfDefect(bytes: Buffer): string | null {
  if (
    !isCompletePdf(bytes.subarray(0, MARKER_SEARCH_BYTES), bytes.subarray(-MARKER_SEARCH_BYTES))
  ) {
    return 'is not a complete PDF. Export the document as PDF again; renaming does not convert it.';
  }
  if (exceedsSizeLimit(bytes.length)) {
    return `exceeds ${MAX_PDF_MEGABYTES} MB. Compress it, or split it into several files.`;
  }
  return null;
}

function readPdfFile(
  context: CompileContext,
  { id, filePath }: SourceFile,
  fileName: string,
): PdfFile | undefined {
  // A lookup in the listing is case-sensitive on every platform and cannot leave the directory.
  const entry = listEntries(context, PDF_DIRECTORY).find(
    (candidate) => candidate.isFile() && candidate.name.normalize() === fileName,
  );
  if (!entry) {
    const message = `"${fileName}" is not in ${PDF_DIRECTORY}/. Copy the PDF there, or correct the name, including its case.`;
    context.problems.push({ filePath, location: 'file', message });
    return undefined;
  }

  const sourcePath = path.resolve(context.contentDirectory, PDF_DIRECTORY, entry.name);
  const bytes = readFileSync(sourcePath);
  const defect = findPdfDefect(bytes);
  if (defect) {
    context.problems.push({ filePath, location: 'file', message: `"${fileName}" ${defect}` });
    return undefined;
  }

  // The app offers an update only when the URL changes, so the name includes a content hash.
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, HASH_LENGTH);
  return { sourcePath, outputPath: `${PDF_DIRECTORY}/${id}-${hash}.pdf`, sizeBytes: bytes.length };
}

/** The app groups by the category's text, so a second spelling would split a group. */
function checkCategories(context: CompileContext, items: readonly ResourceItem[]): void {
  for (const { filePath, category } of items) {
    const firstItem = items.find(
      (item) => item.category.en === category.en || item.category.fr === category.fr,
    );
    if (!firstItem) continue;
    const { en, fr } = firstItem.category;
    if (en === category.en && fr === category.fr) continue;
    const message = `${firstItem.filePath} names this category "${en}" and "${fr}". Use the same two names.`;
    context.problems.push({ filePath, location: 'category', message });
  }
}

function checkUnusedFiles(context: CompileContext, items: readonly ResourceItem[]): void {
  const usedNames = items.flatMap(({ file }) => (file ? [file.en, file.fr] : []));
  for (const { name } of listEntries(context, PDF_DIRECTORY)) {
    if (usedNames.includes(name.normalize())) continue;
    const message = `No resource refers to this file. Add one with "file: ${name}" to resources/, or delete the file.`;
    context.problems.push({ filePath: `${PDF_DIRECTORY}/${name}`, message });
  }
}
