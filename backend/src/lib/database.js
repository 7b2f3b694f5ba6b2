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

export const isOutage = error =>
  error instanceof mongo.MongoNetworkError ||
  error instanceof mongo.MongoServerSelectionError ||
  error instanceof mongo.MongoWriteConcernError ||
  FAILOVER_CODES.includes(error?.code) ||
  (error?.cause !== undefined && isOutage(error.cause));

export const isDuplicateKey = error =>
  error.code === 11000 || [...(error.writeErrors?.values() ?? [])].some(isDuplicateKey);

export const newId = () => new mongoose.Types.ObjectId();

export const toId = id => new mongoose.Types.ObjectId(id);

export const byId = (records, field = '_id') =>
  new Map(records.map(record => [String(record[field]), record]));

export async function connectDatabase(uri) {
  try {
    await mongoose.connect(uri, {
      appName: 'salonsetu',
      serverSelectionTimeoutMS: 2000,
      heartbeatFrequencyMS: 2000,
      writeConcern: { w: 'majority' },
    });
  } catch (error) {
    throw new StartupError(`The database (MONGODB_URI) cannot be reached: ${error.message}`);
  }
  const { setName, msg } = await mongoose.connection.db.command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') {
    throw new StartupError('MONGODB_URI must name a replica set, which transactions need.');
  }
}

export const disconnectDatabase = () => mongoose.disconnect();

export const pingDatabase = () => mongoose.connection.db.command({ ping: 1 });
