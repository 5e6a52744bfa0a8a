import { compileFiles, removeProjects, TIP_PATH, TIP_YAML } from './test-support';

afterEach(removeProjects);

test.each([
  ['tips/middle/a.yaml', 'tips/middle: Unknown stage directory. Rename it to one of: pre,'],
  ['tips/a.yaml', 'tips/a.yaml: The file is outside a stage directory.'],
  ['tips/pre/a.yml', 'tips/pre/a.yml: Expected the extension .yaml. Rename the file to a.yaml,'],
  ['tips/pre/a.yaml.txt', 'Rename the file to a.yaml,'],
  ['tips/pre/a - Copy.yaml', 'tips/pre/a - Copy.yaml: The file name is not a valid id.'],
  ['tips/pre/drafts/a.yaml', 'tips/pre/drafts: Unexpected directory.'],
  ['tip/pre/a.yaml', 'tip: Unknown file or directory.'],
  ['offices', 'offices: Unknown file or directory.'],
])('rejects the path %s', (filePath, expectedMessage) => {
  expect(() => compileFiles({ [filePath]: TIP_YAML })).toThrow(expectedMessage);
});

test('rejects an id that two stages use', () => {
  const files = { [TIP_PATH]: TIP_YAML, 'tips/mid/plan-ahead.yaml': TIP_YAML };

  expect(() => compileFiles(files)).toThrow(
    'tips/mid/plan-ahead.yaml: The id "plan-ahead" is also used by tips/pre/plan-ahead.yaml.',
  );
});

test.each(['.DS_Store', 'Thumbs.db', 'desktop.ini'])('ignores %s', (fileName) => {
  expect(compileFiles({ [`tips/pre/${fileName}`]: '' }).feed.tips).toEqual([]);
});
