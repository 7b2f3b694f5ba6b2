import multer from 'multer';
import { MAX_FILE_BYTES } from '#domain/files.js';
import { invalid, Refusal } from '../lib/errors.js';

const readOneFile = multer({
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 100_000 },
}).single('file');

function refusalFor(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = 'This file is over 5 MB. Choose a smaller one.';
    return new Refusal('too_large', message, { fields: { file: message } });
  }
  if (error instanceof multer.MulterError) return invalid({ file: 'Send one file, as “file”.' });
  return new Refusal('malformed', 'The upload was cut short or is not a valid form.');
}

export const upload = (req, res, next) =>
  readOneFile(req, res, error => {
    if (error) return next(refusalFor(error));
    next(req.file ? undefined : invalid({ file: 'Choose a file.' }));
  });
