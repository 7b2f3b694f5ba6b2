import { once } from 'node:events';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';
import { gunzip } from 'node:zlib';
import { unavailable } from '../errors.js';
import { fileRefusal, tooMuchInside } from './refusals.js';

const WORKER = new URL('./worker.js', import.meta.url);
const MEMORY_LIMIT_MB = 512;
const TIME_LIMIT_MS = 30_000;
const MAX_WAITING = 20;

// Each lane runs one worker at a time, which bounds the memory that spreadsheets can take.
const lanes = [0, 1].map(() => ({ waiting: 0, last: Promise.resolve() }));

async function runWorker(workerData, whenOverLimit) {
  const worker = new Worker(WORKER, {
    workerData,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [{ bytes, refusal }] = await once(worker, 'message', { signal });
    if (refusal) throw fileRefusal(refusal.code, refusal.message);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  } catch (error) {
    throw ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code) ? whenOverLimit() : error;
  } finally {
    worker.terminate();
  }
}

async function inWorker(task, input, whenOverLimit) {
  const [lane] = lanes.toSorted((a, b) => a.waiting - b.waiting);
  if (lane.waiting >= MAX_WAITING) throw unavailable();
  lane.waiting++;
  const turn = lane.last.then(() => runWorker({ task, input }, whenOverLimit));
  lane.last = turn.catch(() => {}).then(() => void lane.waiting--);
  return turn;
}

/** A file's sheets, packed small enough to store. */
export const readSpreadsheet = bytes => inWorker('read', bytes, tooMuchInside);

/**
 * `[{ name, isText, rows: [{ line, cells }] }]`, without empty rows or sheets. A cell is null, text,
 * a number, `{ value, text }` for a number whose format adds to it, or `{ date }`.
 */
export const unpackSheets = async packed => JSON.parse(await promisify(gunzip)(packed));

/** An .xlsx file of `{ name, columns: [{ header, width, format }], rows }`. */
export const writeSpreadsheet = sheet => inWorker('write', sheet, unavailable);
