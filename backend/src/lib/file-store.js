import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import mongoose from 'mongoose';

const bucket = () =>
  new mongoose.mongo.GridFSBucket(mongoose.connection.db, { bucketName: 'files' });

const nameOf = (key, size) => `${key}/${size}`;

export const storeBytes = (key, size, bytes) =>
  pipeline(Readable.from([bytes]), bucket().openUploadStream(nameOf(key, size)));

export async function readBytes(key, size) {
  return Buffer.concat(await bucket().openDownloadStreamByName(nameOf(key, size)).toArray());
}

export async function removeBytes(key) {
  const filenames = ['full', 'thumb'].map(size => nameOf(key, size));
  for await (const file of bucket().find({ filename: { $in: filenames } })) {
    await bucket().delete(file._id);
  }
}
