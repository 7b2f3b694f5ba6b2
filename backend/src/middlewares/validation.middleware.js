import { fieldMessages, id } from '#domain/schemas/fields.js';
import { found, invalid } from '../lib/errors.js';

const ID_FIELD_OF_LIST = new Map(Object.entries({ lines: 'offerId', items: 'id' }));

/** One entry for each order line or bulk item at fault, or undefined for none. */
function faultyEntries({ issues }, given) {
  const faults = new Map();
  for (const {
    path: [list, index],
    message,
  } of issues) {
    const field = ID_FIELD_OF_LIST.get(list);
    const entryId = field && given[list]?.[index]?.[field];
    if (typeof entryId === 'string') faults.set(entryId, { [field]: entryId, message });
  }
  return faults.size > 0 ? [...faults.values()] : undefined;
}

export function checked(schema, given) {
  const { data, error } = schema.safeParse(given);
  if (error) throw invalid(fieldMessages(error), faultyEntries(error, given));
  return data;
}

// `?categoryId=` means no filter, as forms and many clients send it.
const filled = query =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** What a controller may read of a request: only the fields that its route's schemas name. */
export function validatedInput(route, req) {
  if (req.params.id !== undefined) found(id.safeParse(req.params.id).success, 'record');
  return {
    params: route.params ? found(route.params.safeParse(req.params).data, 'record') : req.params,
    headers: route.headers && checked(route.headers, req.headers),
    query: route.query && checked(route.query, filled(req.query)),
    body: route.body && checked(route.body, req.body ?? {}),
  };
}
