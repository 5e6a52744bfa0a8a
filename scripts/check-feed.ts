import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { reportCalendar } from './feed/report-calendar';
import { reportFeed } from './feed/report-feed';

/** Returns the exit code. */
async function runCommand([fileArgument, ...extraArguments]: string[]): Promise<number> {
  const extension = path.extname(fileArgument ?? '').toLowerCase();
  if (!fileArgument || extraArguments.length > 0 || !['.json', '.ics'].includes(extension)) {
    console.error('Usage: npm run feed:check -- FILE, where FILE ends in .json or .ics');
    return 2;
  }

  // npm runs scripts in the project root. INIT_CWD is the directory where it was invoked.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    console.error(`File not found: ${fileArgument}. Pass the path of a local file.`);
    return 2;
  }

  const bytes = readFileSync(filePath);
  const report = extension === '.ics' ? await reportCalendar(bytes, new Date()) : reportFeed(bytes);
  console.log(report.lines.join('\n'));
  return report.isValid ? 0 : 1;
}

void runCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
