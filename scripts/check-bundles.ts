// Checks the output of `npm run export`: the Android size budget, and no development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/app/_expo/static/js';
const MAX_ANDROID_BUNDLE_BYTES = 7_400_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e)\//;

function findBundlePath(platform: string): string {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} contains no .hbc file`);
  return path.join(directory, fileName);
}

for (const platform of ['android', 'ios']) {
  const bundlePath = findBundlePath(platform);
  const byteCount = statSync(bundlePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);

  // DEVELOPMENT_SOURCE_PATTERN assumes paths relative to the repository root.
  if (!sources.includes('/index.tsx'))
    throw new Error(`The ${platform} source map lacks /index.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  if (platform === 'android' && byteCount > MAX_ANDROID_BUNDLE_BYTES) {
    throw new Error(
      `Bundle size ${byteCount} exceeds MAX_ANDROID_BUNDLE_BYTES (${MAX_ANDROID_BUNDLE_BYTES})`,
    );
  }
}
