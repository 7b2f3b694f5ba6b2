import { defineModel, Mixed } from './define.js';

/** Single values: the schema version, the signing key, two sequences and a daily job's last date. */
export const Meta = defineModel('Meta', 'meta', { _id: String, value: Mixed });

export const readMeta = async name => (await Meta.findById(name).lean())?.value;

export async function nextInSequence(name) {
  const update = { $inc: { value: 1 } };
  return (await Meta.findByIdAndUpdate(name, update, { returnDocument: 'after' }).lean()).value;
}

/** True for just one of all who call it with this date. */
export async function claimDate(name, date) {
  const before = await Meta.findByIdAndUpdate(name, { $max: { value: date } }, { upsert: true });
  return !(before?.value >= date);
}
