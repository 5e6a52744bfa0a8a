export { BookmarksScreen as default } from '@/components/tips/bookmarks-screen';
