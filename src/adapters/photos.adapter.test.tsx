import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoAdapter } from './photos.adapter';

jest.mock('expo-image-manipulator', () => ({}));

test.each(['ImagePicker', 'ImageManipulator'])(
  'deletes the copy that an interrupted pick left in %s',
  async (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create({ idempotent: true });
    const file = new File(directory, 'original.jpg');
    file.create();
    expect(file.exists).toBe(true);

    await createPhotoAdapter().deletePhotos(null);

    expect(file.exists).toBe(false);
  },
);
