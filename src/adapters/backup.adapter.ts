import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { PDF_DIRECTORY_NAME, PHOTO_DIRECTORY_NAME } from '@/constants/storage';

/** Excludes the user's files from iOS backups. plugins/with-no-android-backup.ts covers Android. */
export async function excludeFilesFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;

  // `excludeFromBackupKey` prepends "file://" to its argument, and the directory must exist.
  await BlobUtil.ios.excludeFromBackupKey(encodeURI(defaultDatabaseDirectory));
  for (const directoryName of [PHOTO_DIRECTORY_NAME, PDF_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.document, directoryName);
    directory.create({ idempotent: true });
    await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
  }
}
