import { assertStorageAvailable, type SimulatedDevice } from '@dev/fakes/simulated-device';

/** A `PhotoAdapter` whose picker always returns a photo. */
export function createTestPhotos(device: SimulatedDevice) {
  const photos = {
    storedFileNames: new Array<string>(),
    pickPhoto: async (): Promise<string | null> => 'file:///cache/picked.jpg',
    async savePhoto() {
      assertStorageAvailable(device);
      const fileName = `${crypto.randomUUID()}.jpg`;
      photos.storedFileNames.push(fileName);
      return fileName;
    },
    getPhotoUri: (fileName: string) => `file:///documents/photos/${fileName}`,
    async deletePhotos(retainedFileName: string | null) {
      photos.storedFileNames = photos.storedFileNames.filter(
        (fileName) => fileName === retainedFileName,
      );
    },
  };
  return photos;
}
