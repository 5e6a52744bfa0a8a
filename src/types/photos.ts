export type PhotoAdapter = {
  /** Resolves to the URI of a temporary copy without metadata, or to null on cancellation. */
  pickPhoto: () => Promise<string | null>;
  /** Copies the picked photo at `uri` to the photo directory and resolves to its file name. */
  savePhoto: (uri: string) => Promise<string>;
  getPhotoUri: (fileName: string) => string;
  /** Deletes every stored photo and temporary copy, except the one named `retainedFileName`. */
  deletePhotos: (retainedFileName: string | null) => Promise<void>;
};
