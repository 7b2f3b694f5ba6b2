import { randomBytes } from 'node:crypto';
import { Meta } from '../models/meta.model.js';

export const firstRelease = () =>
  Meta.insertMany([
    { _id: 'signingKey', value: randomBytes(32).toString('hex') },
    { _id: 'marketRevision', value: 0 },
    { _id: 'orderPrefix', value: 100 },
  ]);
