import { batched } from '../lib/batched.js';
import { log } from '../lib/log.js';
import { canSendMail, sendMail } from '../lib/mailer.js';
import { DAY_MS, fromNow, HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { afterCommit, insertOnCommit } from '../lib/transaction.js';
import { settings } from '../config/settings.js';
import { QueuedMail } from '../models/mail.model.js';
import { User } from '../models/user.model.js';

const GIVE_UP_AFTER_MS = 3 * DAY_MS;
const CLAIM_MS = 2 * MINUTE_MS;

// Moving `dueAt` on keeps other processes away, and brings the mail back if this one dies.
const claimNext = () =>
  QueuedMail.findOneAndUpdate(
    { dueAt: { $lte: new Date() } },
    { dueAt: fromNow(CLAIM_MS), $inc: { attempts: 1 } },
    { sort: { dueAt: 1 } },
  ).lean();

async function deliver({ _id, userId, subject, text, attempts }) {
  const user = await User.findById(userId, 'email').lean();
  try {
    if (user?.email) await sendMail({ to: user.email, subject, text });
  } catch (error) {
    log.error({ error }, 'A mail could not be sent, and will be tried again');
    const waitMs = Math.min(HOUR_MS, settings.jobIntervalSeconds * 1000 * 2 ** attempts);
    await QueuedMail.updateOne({ _id }, { dueAt: fromNow(waitMs) });
    return;
  }
  await QueuedMail.deleteOne({ _id });
}

export const sendQueuedMail = batched(async () => {
  for (let mail = await claimNext(); mail; mail = await claimNext()) await deliver(mail);
});

/** Commits with the change it tells of, and is sent afterwards, so an outage undoes nothing. */
export function queueMail(userId, { subject, text }, aboutIds = []) {
  if (!canSendMail()) return;
  insertOnCommit(QueuedMail, {
    userId,
    aboutIds,
    subject,
    text,
    attempts: 0,
    dueAt: new Date(),
    expiresAt: fromNow(GIVE_UP_AFTER_MS),
  });
  afterCommit(sendQueuedMail);
}
