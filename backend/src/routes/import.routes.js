import { z } from 'zod';
import { EXPORT_ROLES, IMPORT_KIND_OF_ROLE } from '#domain/imports.js';
import { exportRange, importChoices, importConsent, importEdit } from '#domain/schemas/import.js';
import * as imports from '../controllers/import.controller.js';
import { route } from './common.js';

const who = Object.keys(IMPORT_KIND_OF_ROLE);

/** A form's fields are all text. What does not parse is left for the schema to refuse. */
const formField = (field, parse) =>
  z.preprocess(text => {
    try {
      return text ? parse(text) : undefined;
    } catch {
      return text;
    }
  }, importChoices.shape[field]);

const importForm = z.object({
  fileName: z.string().max(300).optional(),
  sheet: formField('sheet', String),
  columns: formField('columns', JSON.parse),
  categoryId: formField('categoryId', String),
  discountPct: formField('discountPct', Number),
});

export const importRoutes = [
  route('POST /imports', 'Preview a spreadsheet of a brand’s products or a wholesaler’s offers', {
    who,
    upload: true,
    body: importForm,
    status: 201,
    compress: true,
    handle: imports.preview,
  }),
  route('PATCH /imports/:id', 'Preview again, with other columns, defaults or a picked product', {
    who,
    body: importEdit,
    compress: true,
    handle: imports.revise,
  }),
  route('POST /imports/:id/apply', 'Apply a previewed spreadsheet, wholly or not at all', {
    who,
    body: importConsent,
    handle: imports.apply,
  }),
  route('GET /exports/:kind.xlsx', 'One’s own products, offers or order lines as a workbook', {
    who: [...new Set(Object.values(EXPORT_ROLES).flat())],
    params: z.object({ kind: z.enum(Object.keys(EXPORT_ROLES)) }),
    query: exportRange,
    download: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    handle: imports.download,
  }),
];
