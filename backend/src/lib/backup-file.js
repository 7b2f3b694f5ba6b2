// A backup is gzipped BSON: a row of sections, each a heading followed by its `count` records.
// gzip's own checksum and length reveal damage.
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import mongoose from 'mongoose';
import { StartupError } from './errors.js';

const { BSON } = mongoose.mongo;

const FORMAT = 'salonsetu-backup-1';
const CHUNK_BYTES = 1024 * 1024;
const MAX_DOCUMENT_BYTES = 17 * 1024 * 1024;

/** Keeps each value's stored type: a whole number held as a double stays a double. */
export const readRecord = bytes =>
  BSON.deserialize(bytes, { promoteValues: false, bsonRegExp: true });

const encode = ({ records = [], ...heading }) =>
  Buffer.concat([BSON.serialize({ ...heading, count: records.length }), ...records]);

/** Each of `sections` is `{ ...heading, records }`, its records being raw BSON. */
export function writeBackupFile(file, about, sections) {
  async function* encoded() {
    yield encode({ format: FORMAT, ...about });
    for await (const section of sections) yield encode(section);
    yield encode({ end: true });
  }
  return pipeline(
    encoded,
    createGzip({ level: 1, chunkSize: CHUNK_BYTES }),
    createWriteStream(file, { mode: 0o600, flags: 'wx', flush: true }),
  );
}

async function* splitDocuments(chunks) {
  let rest = Buffer.alloc(0);
  for await (const chunk of chunks) {
    rest = Buffer.concat([rest, chunk]);
    while (rest.length >= 4) {
      const size = rest.readInt32LE(0);
      if (size < 5 || size > MAX_DOCUMENT_BYTES) throw new Error('Not a BSON document');
      if (rest.length < size) break;
      yield rest.subarray(0, size);
      rest = rest.subarray(size);
    }
  }
}

async function* splitSections(chunks) {
  let section;
  for await (const bytes of splitDocuments(chunks)) {
    if (section) section.records.push(bytes);
    else section = { ...BSON.deserialize(bytes), records: [] };
    if (section.records.length < section.count) continue;
    yield section;
    section = undefined;
  }
}

/** Yields the sections, the first being `about`. Damage may show only once the last has been read. */
export async function* readBackupFile(file, onBytesRead) {
  const input = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  const chunks = pipe(input, createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
  let last;
  try {
    for await (const section of splitSections(chunks)) {
      if (!last && section.format !== FORMAT) throw new Error('Not a backup');
      last = section;
      onBytesRead(input.bytesRead);
      yield section;
    }
    if (!last?.end) throw new Error('Cut short');
  } catch (error) {
    throw new StartupError(
      error.syscall
        ? `${file} cannot be read (${error.code}).`
        : `${file} is damaged, or is not a SalonSetu backup.`,
    );
  }
}
