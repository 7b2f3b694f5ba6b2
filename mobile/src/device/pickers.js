import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// Each resolves to a list of `{ name, size, previewUri, part }`, empty when the user backs out.
// `part` is what goes into a form.

export const HAS_CAMERA = true;

const picked = ({ uri, name, type, size }) => ({
  name,
  size,
  previewUri: type?.startsWith('image/') ? uri : undefined,
  part: { uri, name: 'upload', type: type ?? 'application/octet-stream' },
});

/** From the gallery or the `camera`, scaled to fit within `side` pixels. */
export async function pickPhotos({ side, limit = 1, camera = false }) {
  // Without a size and a quality, iOS hands over HEIC bytes labelled as JPEG.
  const options = { mediaType: 'photo', maxWidth: side, maxHeight: side, quality: 0.8 };
  const { assets = [], errorCode } = await (camera
    ? launchCamera(options)
    : launchImageLibrary({
        ...options,
        selectionLimit: limit,
        assetRepresentationMode: 'compatible',
      }));
  if (errorCode) throw new Error(errorCode);
  return assets.map(({ uri, fileName, type, fileSize }) =>
    picked({ uri, name: fileName, type, size: fileSize }),
  );
}

// Android's apps label spreadsheets too unreliably to filter by type.
const FILE_TYPES = { document: [types.pdf, types.images], spreadsheet: [types.allFiles] };

/** `kind` is document or spreadsheet. */
export async function pickFile({ kind }) {
  try {
    const [file] = await pick({ type: FILE_TYPES[kind] });
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'upload' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') throw new Error(copy.copyError);
    return [picked({ ...file, uri: copy.localUri })];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}
