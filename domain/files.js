export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_DOCUMENTS = 5;
export const MAX_IMAGES = 5;

/** The longest side in pixels. A licence needs more than a pack shot to stay legible. */
export const PICTURE_SIDE = { document: 2400, image: 1200, thumb: 360 };

export const PDF_KEY_PREFIX = 'pdf-';

export const isPdfKey = key => key.startsWith(PDF_KEY_PREFIX);
