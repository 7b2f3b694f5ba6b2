import { batched } from '../lib/batched.js';
import { emitNow, rooms } from '../lib/realtime.js';
import { afterCommit } from '../lib/transaction.js';
import { Business } from '../models/business.model.js';
import { IS_DATE } from '../models/define.js';
import { DeletionRequest } from '../models/deletion-request.model.js';
import { Product } from '../models/product.model.js';

export async function queueCounts() {
  const [registrations, products, deletions] = await Promise.all([
    Business.countDocuments({ waitingSince: IS_DATE }),
    Product.countDocuments({ waitingSince: IS_DATE }),
    DeletionRequest.countDocuments({ status: 'open' }),
  ]);
  return { registrations, products, deletions };
}

const sendCounts = batched(async () => {
  emitNow(rooms.admins, 'queue:counts', await queueCounts());
});

export const announceQueuesOnCommit = () => afterCommit(sendCounts);
