import { randomBytes, randomInt } from 'node:crypto';
import bcrypt from 'bcrypt';
import { Refusal, rateLimited, unavailable } from '../lib/errors.js';
import { log } from '../lib/log.js';
import { signInCodeMail } from '../lib/mail-texts.js';
import { canSendMail, sendMail } from '../lib/mailer.js';
import { digest } from '../lib/signing.js';
import { DAY_MS, fromNow, MINUTE_MS } from '../lib/time.js';
import { inTransaction } from '../lib/transaction.js';
import { Session, SignInCode } from '../models/session.model.js';
import { User } from '../models/user.model.js';
import { addToTally, clearTally, readTally } from '../repositories/tally.repository.js';
import { holdUser } from '../repositories/user.repository.js';
import { audit } from './audit.service.js';
import { endSessions, startSession } from './session.service.js';
import { findOrCreateUser } from './user.service.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_PERIOD = 5;
const WRONG_CODES_BEFORE_LONG_ONES = 20;
const WRONG_PASSWORDS_BEFORE_LOCK = 10;
const PERIOD_MS = 15 * MINUTE_MS;
const BCRYPT_ROUNDS = 11;

// Everything here is counted per address, with or without an account, so no answer tells which.
async function countAttempt(what, limit, refusal) {
  const { count, expiresAt } = await addToTally(what, PERIOD_MS, limit);
  if (count > limit) throw rateLimited(refusal, expiresAt);
}

export async function sendSignInCode(email) {
  await countAttempt(
    `codes ${email}`,
    CODES_PER_PERIOD,
    'Too many codes. Try again in 15 minutes.',
  );
  const underAttack = (await readTally(`wrong codes ${email}`)) >= WRONG_CODES_BEFORE_LONG_ONES;
  const digits = underAttack ? 10 : 6;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  await SignInCode.updateOne(
    { _id: digest(email) },
    {
      codeDigest: digest(`${email} ${code}`),
      tries: 0,
      expiresAt: fromNow(CODE_MINUTES * MINUTE_MS),
    },
    { upsert: true },
  );
  if (!canSendMail()) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return { delivery: 'terminal', digits };
  }
  await sendMail({ to: email, ...signInCodeMail(code, CODE_MINUTES) }).catch(error => {
    log.error({ error }, 'A sign-in code could not be mailed');
    throw unavailable('The code could not be mailed. Check the address, or try again shortly.');
  });
  return { delivery: 'mail', digits };
}

export async function signInWithCode(email, code) {
  const _id = digest(email);
  // The try is counted before it is judged, so parallel guesses get no extra ones.
  const tried = await SignInCode.findOneAndUpdate(
    { _id, tries: { $lt: TRIES_PER_CODE }, expiresAt: { $gt: new Date() } },
    { $inc: { tries: 1 } },
  ).lean();
  const tokens =
    tried &&
    (await inTransaction(async () => {
      const used = await SignInCode.deleteOne({ _id, codeDigest: digest(`${email} ${code}`) });
      if (!used.deletedCount) return null;
      return startSession((await findOrCreateUser(email))._id, { byCode: true });
    }));
  if (tokens) return tokens;
  await addToTally(`wrong codes ${email}`, DAY_MS, Infinity);
  throw new Refusal(
    'unauthenticated',
    'This code is wrong or has expired. Check it, or get a new one.',
  );
}

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const hashPassword = password => bcrypt.hash(digest(password), BCRYPT_ROUNDS);
let decoyHash;

export async function signInWithPassword(email, password) {
  const attempts = `passwords ${email}`;
  const locked = 'Too many wrong passwords. Sign in with a code, or wait 15 minutes.';
  await countAttempt(attempts, WRONG_PASSWORDS_BEFORE_LOCK, locked);
  decoyHash ??= await hashPassword(randomBytes(16).toString('hex'));
  const { _id, passwordHash = decoyHash } = (await User.findOne({ email }).lean()) ?? {};
  const tokens =
    (await bcrypt.compare(digest(password), passwordHash)) &&
    (await inTransaction(async () => {
      // Written, so that a password change or deletion at this moment cannot miss the new sign-in.
      const { matchedCount } = await User.updateOne({ _id, passwordHash }, { $inc: { lock: 1 } });
      return matchedCount && startSession(_id, { byCode: false });
    }));
  if (!tokens) throw new Refusal('unauthenticated', 'The email or the password is wrong.');
  await clearTally(attempts);
  return tokens;
}

export async function setPassword(actor, password) {
  const byCodeAt = { $gt: fromNow(-CODE_MINUTES * MINUTE_MS) };
  if (!(await Session.exists({ _id: actor.sessionId, byCodeAt }))) {
    throw new Refusal('forbidden', 'To set a password, first sign in with a new code.');
  }
  const passwordHash = await hashPassword(password);
  await inTransaction(async () => {
    await holdUser(actor.id);
    await User.updateOne({ _id: actor.id }, { passwordHash });
    await endSessions({ userId: actor.id, _id: { $ne: actor.sessionId } });
    audit(actor, 'user.set-password', actor.id);
  });
}
