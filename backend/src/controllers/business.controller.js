import { FREE_BUSINESS_FIELDS, REVIEWED_BUSINESS_FIELDS } from '#domain/businesses.js';
import { found } from '../lib/errors.js';
import { centroidOf } from '../lib/pincodes.js';
import {
  approveBusiness,
  listBusinesses,
  rejectBusiness,
  withFlags,
} from '../services/business-review.service.js';
import {
  editBusiness,
  findBusiness,
  registerBusiness,
  resubmitBusiness,
} from '../services/business.service.js';
import { present, presentPage } from './present.js';

const FOR_OWNER = [
  ...['type', ...REVIEWED_BUSINESS_FIELDS, ...FREE_BUSINESS_FIELDS],
  ...['regStatus', 'rejectionReason', 'reviewedBy', 'waitingSince'],
  ...['pendingRevision', 'rejectedRevision', 'version', 'createdAt', 'updatedAt'],
];
const FOR_ADMIN = [
  ...FOR_OWNER,
  'ownerId',
  'flags',
  'rejections',
  'rejectedValues',
  'suspended',
  'deleted',
];

export const presentBusiness = business => present(business, FOR_OWNER);

async function presentTo(actor, business) {
  if (actor.role !== 'admin') return presentBusiness(business);
  const [flagged] = await withFlags([business]);
  return present(flagged, FOR_ADMIN);
}

const answering =
  act =>
  async ({ actor, params, body }) =>
    presentTo(actor, await act(actor, params.id, body));

export const show = answering(findBusiness);
export const edit = answering(editBusiness);
export const submit = answering(resubmitBusiness);
export const approve = answering(approveBusiness);
export const reject = answering(rejectBusiness);

export const register = async ({ actor, body }) =>
  presentBusiness(await registerBusiness(actor, body));

export async function list({ query }) {
  const page = await listBusinesses(query);
  const items = await withFlags(page.items);
  return presentPage({ ...page, items }, business => present(business, FOR_ADMIN));
}

export const locatePincode = ({ params }) =>
  found(centroidOf(params.pin.replace(/\s/g, '')), 'pincode');
