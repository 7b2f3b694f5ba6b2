import {
  archiveCategory,
  createCategory,
  editCategory,
  listCategories,
  moveProducts,
} from '../services/category.service.js';
import { present } from './present.js';

const presentCategory = category =>
  present(category, ['name', 'parentId', 'sortOrder', 'archived']);

export async function list({ actor, query }) {
  const categories = await listCategories();
  const withCounts = query.counts && actor.role === 'admin';
  const items = categories.map(category => ({
    ...presentCategory(category),
    ...(withCounts && { productCount: category.productCount }),
  }));
  return { items, nextCursor: null };
}

export const create = async ({ actor, body }) => presentCategory(await createCategory(actor, body));

export const edit = async ({ actor, params, body }) =>
  presentCategory(await editCategory(actor, params.id, body));

export const archive = async ({ actor, params }) =>
  presentCategory(await archiveCategory(actor, params.id));

export async function move({ actor, params, body }) {
  const category = await moveProducts(actor, params.id, body);
  return { ...presentCategory(category), moved: category.moved };
}
