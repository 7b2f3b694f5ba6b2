import { defineModel, EXPIRES } from './define.js';

/** A count toward a limit that all API processes share. `_id` is a digest of what is counted. */
export const Tally = defineModel(
  'Tally',
  'tallies',
  { _id: String, count: Number, expiresAt: Date },
  [EXPIRES],
);
