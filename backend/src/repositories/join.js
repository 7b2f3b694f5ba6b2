/** Puts, as `as`, the record whose id is in `localField`. $unwind would force a slower engine. */
export const joinOne = (Model, localField, as) => [
  { $lookup: { from: Model.collection.name, localField, foreignField: '_id', as } },
  { $set: { [as]: { $first: `$${as}` } } },
];
