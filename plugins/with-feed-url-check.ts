// Expo transpiles a plugin, but not the TypeScript modules that the plugin imports.
import 'tsx/cjs';
import type { ConfigPlugin } from 'expo/config-plugins';

import { buildFeedUrl } from '../src/domain/content/feed-url';

/** Fails the build on an EXPO_PUBLIC_FEED_URL that the app would reject at launch. */
const withFeedUrlCheck: ConfigPlugin = (config) => {
  buildFeedUrl(process.env.EXPO_PUBLIC_FEED_URL, process.env.NODE_ENV === 'production');
  return config;
};

export default withFeedUrlCheck;
