import { defineModel, EXPIRES, ObjectId } from './define.js';

/** One sign-in on one device. `generation` is that of the newest refresh token to have been used. */
export const Session = defineModel(
  'Session',
  'sessions',
  { userId: ObjectId, byCodeAt: Date, generation: { type: Number, default: 0 }, expiresAt: Date },
  [[{ userId: 1 }], EXPIRES],
);

/** `_id` is the token's digest. */
export const RefreshToken = defineModel(
  'RefreshToken',
  'refresh_tokens',
  { _id: String, sessionId: ObjectId, generation: Number, expiresAt: Date },
  [[{ sessionId: 1 }], EXPIRES],
);

/** `_id` is the digest of the address that the code was sent to. */
export const SignInCode = defineModel(
  'SignInCode',
  'sign_in_codes',
  { _id: String, codeDigest: String, tries: Number, expiresAt: Date },
  [EXPIRES],
);
