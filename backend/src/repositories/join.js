/** The stages that put, as `as`, the record whose id is in `localField`. */
export const joinOne = (Model, localField, as) => [
  { $lookup: { from: Model.collection.name, localField, foreignField: '_id', as } },
  { $unwind: { path: `$${as}`, preserveNullAndEmptyArrays: true } },
];
