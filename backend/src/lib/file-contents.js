import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { PICTURE_SIDE } from '#domain/files.js';
import { Refusal } from './errors.js';

const PICTURE_FORMATS = { 'image/jpeg': 'jpeg', 'image/png': 'png', 'image/webp': 'webp' };
const MAX_PIXELS = 110_000_000;
const WANTED = { document: 'a PDF, JPEG, PNG or WebP file', image: 'a JPEG, PNG or WebP picture' };

sharp.cache(false);

const refuse = message => new Refusal('unsupported_file', message, { fields: { file: message } });
const damaged = () => refuse('This file is damaged and cannot be opened. Choose another copy.');

// sharp drops metadata, GPS position included, unless asked to keep it.
const redraw = (bytes, side, format) =>
  sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer();

async function preparePicture(bytes, purpose, givenFormat) {
  const format = purpose === 'image' ? 'webp' : givenFormat;
  try {
    const full = await redraw(bytes, PICTURE_SIDE[purpose], format);
    const thumb = await redraw(full, PICTURE_SIDE.thumb, 'webp');
    return { contentType: `image/${format}`, full, thumb };
  } catch (error) {
    if (!/pixel limit/.test(error.message)) throw damaged();
    throw refuse(`This picture has over ${MAX_PIXELS / 1e6} megapixels. Choose a smaller one.`);
  }
}

/** Judges an upload by its bytes, and gives the `full` and, for pictures, `thumb` bytes to keep. */
export async function prepareUpload(bytes, purpose) {
  if (bytes.length === 0) throw refuse('This file is empty. Choose another copy.');
  const { mime } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (PICTURE_FORMATS[mime]) return preparePicture(bytes, purpose, PICTURE_FORMATS[mime]);
  if (mime !== 'application/pdf' || purpose !== 'document') {
    throw refuse(`This kind of file is not supported. Choose ${WANTED[purpose]}.`);
  }
  // A download that was cut short lacks the end marker.
  if (!bytes.includes('%%EOF')) throw damaged();
  return { contentType: mime, full: bytes };
}
