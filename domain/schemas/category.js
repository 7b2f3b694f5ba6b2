import { z } from 'zod';
import { id, requiredText, wholeNumber } from './fields.js';

const name = requiredText(80, 'Enter the category’s name.');

export const newCategory = z.object({ name, parentId: id.nullish() });
export const categoryEdit = z.object({ name, sortOrder: wholeNumber(-1e6, 1e6) }).partial();
export const productMove = z.object({ toCategoryId: id });
