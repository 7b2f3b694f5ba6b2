import { MAX_FILE_BYTES, PICTURE_SIDE } from '#domain/files.js';
import { colors } from '../theme';

const PICTURES = 'image/jpeg,image/png,image/webp';
const ACCEPTED = {
  document: `application/pdf,${PICTURES}`,
  spreadsheet: '.xlsx,.xls,.csv,.tsv,.txt',
};

export const HAS_CAMERA = window.matchMedia('(pointer: coarse)').matches;

const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

function scaleDown(picture, side) {
  const scale = Math.min(1, side / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map(length => Math.ceil(length * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d');
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = colors.card;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

async function picked(file, side) {
  // Whatever the browser cannot draw goes as it is, for the server to judge.
  const picture = await createImageBitmap(file).catch(() => null);
  const isLarge =
    picture && (Math.max(picture.width, picture.height) > side || file.size > MAX_FILE_BYTES);
  const part = isLarge ? await scaleDown(picture, side) : file;
  return {
    name: file.name,
    size: part.size,
    previewUri: picture && URL.createObjectURL(part),
    part,
  };
}

export async function pickPhotos({ side, limit = 1, camera = false }) {
  const files = await chooseFiles({
    accept: PICTURES,
    multiple: limit > 1,
    ...(camera && { capture: 'environment' }),
  });
  return Promise.all(files.slice(0, limit).map(file => picked(file, side)));
}

export async function pickFile({ kind }) {
  const files = await chooseFiles({ accept: ACCEPTED[kind] });
  return Promise.all(files.map(file => picked(file, PICTURE_SIDE.document)));
}
