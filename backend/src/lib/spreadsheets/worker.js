import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../errors.js';

const TASKS = {
  read: async bytes => (await import('./read.js')).readSheets(Buffer.from(bytes)),
  write: async sheet => (await import('./write.js')).writeWorkbook(sheet),
};

try {
  parentPort.postMessage({ bytes: await TASKS[workerData.task](workerData.input) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, message: error.message } });
}
