import mongoose from 'mongoose';
import { StartupError } from './errors.js';

mongoose.set('transactionAsyncLocalStorage', true);
mongoose.set('strictQuery', 'throw');
mongoose.set('bufferCommands', false);
// Nothing may be created before the database's version has been checked.
mongoose.set('autoIndex', false);
mongoose.set('autoCreate', false);

const { mongo } = mongoose;

// The server's codes for shutting down, stepping down and not being the primary.
const FAILOVER_CODES = [91, 189, 10107, 11600, 11602, 13435, 13436];
const WIRE_VERSION_OF_MONGODB_8 = 25;

export const isOutage = error =>
  error instanceof mongo.MongoNetworkError ||
  error instanceof mongo.MongoServerSelectionError ||
  error instanceof mongo.MongoWriteConcernError ||
  FAILOVER_CODES.includes(error?.code) ||
  error?.code === 'unavailable' ||
  // A bulk write keeps the error that stopped it in `errorResponse`.
  [error?.cause, error?.errorResponse].some(inner => inner && isOutage(inner));

export const isDuplicateKey = error =>
  error.code === 11000 || [...(error.writeErrors?.values() ?? [])].some(isDuplicateKey);

export const newId = () => new mongoose.Types.ObjectId();

export const toId = id => new mongoose.Types.ObjectId(id);

export const byId = (records, field = '_id') =>
  new Map(records.map(record => [String(record[field]), record]));

async function open(uri) {
  await mongoose.connect(uri, {
    appName: 'salonsetu',
    serverSelectionTimeoutMS: 2000,
    // A database that misses a heartbeat by this long is frozen, and its queries are cut off.
    heartbeatFrequencyMS: 2000,
    connectTimeoutMS: 5000,
    readPreference: 'primary',
    writeConcern: { w: 'majority' },
  });
  // Unlike `hello`, this needs the password.
  await mongoose.connection.db.listCollections({}, { nameOnly: true }).toArray();
  return mongoose.connection.db.command({ hello: 1 });
}

export async function connectDatabase(uri) {
  const { setName, msg, maxWireVersion } = await open(uri).catch(error => {
    throw new StartupError(`MONGODB_URI cannot be used (${error.message.replace(/\.$/, '')}).`);
  });
  if (!setName && msg !== 'isdbgrid') {
    throw new StartupError('MONGODB_URI must name a replica set, which transactions need.');
  }
  if (maxWireVersion < WIRE_VERSION_OF_MONGODB_8) {
    throw new StartupError('MONGODB_URI must name MongoDB 8.0 or later.');
  }
}

export const disconnectDatabase = () => mongoose.disconnect();

export const pingDatabase = () => mongoose.connection.db.command({ ping: 1 });
