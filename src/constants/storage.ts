export const DATABASE_FILE_NAME = 'porchlight.db';

// Names inside the documents directory. The iOS backup exclusion needs paths without spaces.
export const PHOTO_DIRECTORY_NAME = 'photos';
export const PDF_DIRECTORY_NAME = 'pdfs';
