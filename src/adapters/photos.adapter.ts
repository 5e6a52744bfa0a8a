import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_DIRECTORY_NAME } from '@/constants/storage';
import type { PhotoAdapter } from '@/types/photos';

const MAX_WIDTH_PIXELS = 1440;
const JPEG_QUALITY = 0.85;
// The picker and the manipulator write here. A failed or interrupted pick leaves its copy behind.
const LIBRARY_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** The picker's copy keeps the GPS tags of the original. A re-encoded JPEG has no metadata. */
async function encodeWithoutMetadata({ uri, width }: ImagePickerAsset): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (width > MAX_WIDTH_PIXELS) context.resize({ width: MAX_WIDTH_PIXELS });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(result.uri);
}

export function createPhotoAdapter(): PhotoAdapter {
  const photoDirectory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
  const temporaryDirectory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);

  return {
    async pickPhoto() {
      const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
      if (!asset) return null;
      try {
        const encodedFile = await encodeWithoutMetadata(asset);
        const temporaryFile = new File(temporaryDirectory, encodedFile.name);
        temporaryDirectory.create({ idempotent: true });
        await encodedFile.move(temporaryFile);
        return temporaryFile.uri;
      } finally {
        deleteIfExists(new File(asset.uri));
      }
    },
    async savePhoto(uri) {
      const fileName = `${randomUUID()}.jpg`;
      photoDirectory.create({ idempotent: true });
      await new File(uri).copy(new File(photoDirectory, fileName));
      return fileName;
    },
    getPhotoUri: (fileName) => new File(photoDirectory, fileName).uri,
    async deletePhotos(retainedFileName) {
      deleteIfExists(temporaryDirectory);
      for (const directoryName of LIBRARY_CACHE_DIRECTORY_NAMES) {
        deleteIfExists(new Directory(Paths.cache, directoryName));
      }
      if (!photoDirectory.exists) return;
      for (const entry of photoDirectory.list()) {
        if (entry.name !== retainedFileName) entry.delete();
      }
    },
  };
}
