import { connectToEmptyFeed, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const TIP_URL = '/tips/when-the-calls-go-quiet';

async function bookmarkTip(page, t) {
  await tapControl(page, t('tips.addBookmark'));
  await tapControl(page, t('common.back'));
  await tapControl(page, t('common.tabs.tips'), 'tab');
}

export const TIP_STATES: ScreenState[] = [
  { name: 'tips-list', url: TIP_URL, prepare: bookmarkTip },
  {
    name: 'tips-empty',
    url: '/tips',
    device: { connectionType: 'offline' },
    prepare: connectToEmptyFeed,
  },
  ...(['pre', 'departure', 'preReunion', 'reunion', 'post'] as const).map((stage) => ({
    name: `tips-stage-${stage}`,
    url: '/tips',
    prepare: (page, t) => page.getByText(t(`common.stages.${stage}`), { exact: true }).tap(),
  })),
  { name: 'tips-offline', url: '/tips', device: { connectionType: 'offline' } },
  { name: 'tips-detail', url: TIP_URL },
  {
    name: 'tips-detail-end',
    url: TIP_URL,
    prepare: (page) => page.getByRole('button').last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'tips-detail-links',
    url: '/tips/who-to-call-at-any-hour',
    prepare: (page, t) => page.getByText(t('tips.links')).scrollIntoViewIfNeeded(),
  },
  { name: 'tips-detail-for-member', url: '/tips/deploying-when-you-are-single' },
  { name: 'tips-bookmarks-empty', url: '/bookmarks' },
  {
    name: 'tips-bookmarks',
    url: TIP_URL,
    async prepare(page, t) {
      await bookmarkTip(page, t);
      await tapControl(page, t('tips.bookmarks.title'));
    },
  },
];
