import { defineModel, EXPIRES, ObjectId } from './define.js';

/** Mail waiting to be sent. `aboutIds` are the other businesses that its text names. */
export const QueuedMail = defineModel(
  'QueuedMail',
  'queued_mail',
  {
    userId: ObjectId,
    aboutIds: [ObjectId],
    subject: String,
    text: String,
    attempts: Number,
    dueAt: Date,
    expiresAt: Date,
  },
  [[{ dueAt: 1 }], EXPIRES],
);
