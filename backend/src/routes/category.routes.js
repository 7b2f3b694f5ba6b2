import { z } from 'zod';
import { categoryEdit, newCategory, productMove } from '#domain/schemas/category.js';
import * as categories from '../controllers/category.controller.js';
import { ADMIN, flag, route, SIGNED_IN } from './common.js';

export const categoryRoutes = [
  route('GET /categories', 'Every unarchived category; `counts` adds product counts for admins', {
    who: SIGNED_IN,
    query: z.object({ counts: flag }),
    handle: categories.list,
  }),
  route('POST /categories', 'Add a category; a first child takes over its parent’s products', {
    who: ADMIN,
    body: newCategory,
    status: 201,
    handle: categories.create,
  }),
  route('PATCH /categories/:id', 'Rename or reorder a category', {
    who: ADMIN,
    body: categoryEdit,
    handle: categories.edit,
  }),
  route('POST /categories/:id/archive', 'Archive an empty category with its children', {
    who: ADMIN,
    handle: categories.archive,
  }),
  route('POST /categories/:id/move-products', 'Move a category’s products to a leaf', {
    who: ADMIN,
    body: productMove,
    handle: categories.move,
  }),
];
