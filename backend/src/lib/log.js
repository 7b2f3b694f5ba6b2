import pino from 'pino';

const PROGRAMMING_ERRORS = [TypeError, RangeError, ReferenceError];

// Database and mail errors quote the data they refused, so their messages are left out.
const describeError = error => ({
  type: error.name,
  code: error.code,
  message: PROGRAMMING_ERRORS.some(type => error instanceof type) ? error.message : undefined,
  stack: error.stack?.split('\n').filter(line => /^ {4}at /.test(line)),
});

export const log = pino({
  base: { pid: process.pid },
  timestamp: pino.stdTimeFunctions.isoTime,
  formatters: { level: level => ({ level }) },
  serializers: { error: describeError },
});
