import mongoose from 'mongoose';

export const { ObjectId, Mixed } = mongoose.Schema.Types;

/** For indexing, and finding, only the records where a date is set. */
export const IS_DATE = { $type: 'date' };

/** Each index is `[fields, options]`. */
export function defineModel(name, collection, fields, indexes = []) {
  const schema = new mongoose.Schema(fields, { collection, versionKey: false, minimize: false });
  indexes.forEach(([keys, options]) => schema.index(keys, options));
  return mongoose.model(name, schema);
}

export const onlyWhere = (filter, options) => ({ partialFilterExpression: filter, ...options });

export const EXPIRES = [{ expiresAt: 1 }, { expireAfterSeconds: 0 }];
