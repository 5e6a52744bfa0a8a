import { compileFiles, removeProjects } from './test-support';

afterEach(removeProjects);

const RESOURCE_YAML = 'order: 1\ncategory: Guides\ntitle: Guide\n';
const PDF_RESOURCE = { 'resources/guide.yaml': `${RESOURCE_YAML}file: Guide d’été.pdf\n` };
const PDF_PATH = 'files/Guide d’été.pdf';

test('gives a PDF a relative URL that needs no escaping', () => {
  const { feed } = compileFiles({ ...PDF_RESOURCE, [PDF_PATH]: '%PDF-1.7 %%EOF' });

  expect(feed.resources[0].url).toMatch(/^\.\/files\/guide-[0-9a-f]{10}\.pdf$/);
});

test('changes the URL when the PDF is replaced', () => {
  const original = compileFiles({ ...PDF_RESOURCE, [PDF_PATH]: '%PDF-1.7 a %%EOF' });
  const replaced = compileFiles({ ...PDF_RESOURCE, [PDF_PATH]: '%PDF-1.7 b %%EOF' });

  expect(replaced.feed.resources[0].url).not.toBe(original.feed.resources[0].url);
});

test('keeps the URL while the PDF is unchanged', () => {
  const files = { ...PDF_RESOURCE, [PDF_PATH]: '%PDF-1.7 %%EOF' };

  expect(compileFiles(files).feed.resources).toEqual(compileFiles(files).feed.resources);
});

test('fills in the size of the PDF of each language', () => {
  const { feed } = compileFiles({
    'resources/guide.yaml': `${RESOURCE_YAML}file: { en: en.pdf, fr: fr.pdf }\n`,
    'files/en.pdf': '%PDF-1.7 %%EOF',
    'files/fr.pdf': '%PDF-1.7 fr %%EOF',
  });

  expect(feed.resources).toMatchObject([
    { sizeBytes: 14, translations: { fr: { sizeBytes: 17 } } },
  ]);
});

test.each([
  ['url', 'web'],
  ['pdfUrl', 'pdf'],
])('gives a resource with %s the kind %s', (field, kind) => {
  const files = { 'resources/guide.yaml': `${RESOURCE_YAML}${field}: https://example.org/a\n` };

  expect(compileFiles(files).feed.resources).toMatchObject([{ kind }]);
});

test('rejects a missing PDF', () => {
  expect(() => compileFiles(PDF_RESOURCE)).toThrow('file: "Guide d’été.pdf" is not in files/.');
});

test.each([
  ['a file of another type', '<html>'],
  ['a truncated PDF', '%PDF-1.7'],
])('rejects %s', (_description, body) => {
  expect(() => compileFiles({ ...PDF_RESOURCE, [PDF_PATH]: body })).toThrow(
    'is not a complete PDF.',
  );
});

test('rejects a PDF that no resource refers to', () => {
  expect(() => compileFiles({ 'files/a.pdf': '%PDF-1.7 %%EOF' })).toThrow(
    'files/a.pdf: No resource',
  );
});

test('rejects a resource without a URL or a file', () => {
  expect(() => compileFiles({ 'resources/a.yaml': RESOURCE_YAML })).toThrow('Set exactly one of');
});

test('rejects a second French name for a category', () => {
  const fields = 'order: 1\ntitle: Guide\nurl: https://example.org\n';
  const files = {
    'resources/a.yaml': `${fields}category: { en: Mail, fr: Courrier }\n`,
    'resources/b.yaml': `${fields}category: { en: Mail, fr: Poste }\n`,
  };

  expect(() => compileFiles(files)).toThrow('resources/b.yaml: category: resources/a.yaml names');
});
