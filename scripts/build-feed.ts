import { ContentError } from './feed/content-error';
import { summarizeFeed } from './feed/report-feed';
import { isStarterContentCurrent } from './feed/starter-content';
import { validateContent } from './feed/validate-content';
import { type FeedPaths, writeFeed } from './feed/write-feed';

// Relative to the project root, where npm runs scripts.
const PATHS: FeedPaths = {
  contentDirectory: 'content',
  outputDirectory: 'dist/feed',
  starterPath: 'assets/starter-content.json',
};

async function runBuild(): Promise<number> {
  const feed = await writeFeed(PATHS, new Date());
  console.log(`Wrote ${PATHS.outputDirectory} and ${PATHS.starterPath}:`);
  console.log(summarizeFeed(feed).join('\n'));
  console.log(`To publish, upload everything in ${PATHS.outputDirectory}, content.json last.`);
  return 0;
}

async function runCheck(): Promise<number> {
  const { feed } = await validateContent(PATHS.contentDirectory, new Date());
  if (!isStarterContentCurrent(PATHS.starterPath, feed)) {
    console.error(`${PATHS.starterPath} is out of date. Run "npm run feed:build" and commit it.`);
    return 1;
  }
  console.log(`The content is valid and ${PATHS.starterPath} is up to date.`);
  return 0;
}

/** Returns the exit code. */
async function runCommand(args: string[]): Promise<number> {
  if (args.some((argument) => argument !== '--check')) {
    console.error('Usage: npm run feed:build [-- --check]');
    return 2;
  }
  try {
    return await (args.includes('--check') ? runCheck() : runBuild());
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    console.error(`${error.message}\nNothing was written.`);
    return 1;
  }
}

void runCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
