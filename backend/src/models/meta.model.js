import { defineModel, Mixed } from './define.js';

/** Single values: the schema version, the signing key and two sequences. */
export const Meta = defineModel('Meta', 'meta', { _id: String, value: Mixed });

export const readMeta = async name => (await Meta.findById(name).lean())?.value;

export async function nextInSequence(name) {
  const update = { $inc: { value: 1 } };
  return (await Meta.findByIdAndUpdate(name, update, { returnDocument: 'after' }).lean()).value;
}
