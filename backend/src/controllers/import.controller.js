import { EXPORT_ROLES } from '#domain/imports.js';
import { requireAccess } from '../middlewares/access.middleware.js';
import { exportWorkbook } from '../services/export.service.js';
import { applyImport, previewImport, revisePreview } from '../services/import.service.js';
import { present } from './present.js';

const presentRow = ({ target, product, edit, ...row }) => row;

const presentPreview = ({ table, choices, rows, ...preview }) => ({
  ...present(preview, ['kind', 'fileName', 'counts']),
  sheet: table.sheet,
  sheets: table.sheets,
  headers: table.headers.map(({ label, example }) => ({ label, example })),
  columns: Object.fromEntries(
    Object.entries(table.columns).map(([field, { label }]) => [field, label]),
  ),
  notices: table.notices,
  categoryId: choices.categoryId ?? null,
  discountPct: choices.discountPct ?? null,
  rows: rows.map(presentRow),
});

export const preview = async ({ actor, body: { fileName, ...choices }, req }) =>
  presentPreview(await previewImport(actor, { fileName, bytes: req.file.buffer }, choices));

export const revise = async ({ actor, params, body }) =>
  presentPreview(await revisePreview(actor, params.id, body));

export const apply = ({ actor, params, body }) => applyImport(actor, params.id, body);

export async function download({ actor, params: { kind }, query, res }) {
  requireAccess(actor, EXPORT_ROLES[kind]);
  const bytes = await exportWorkbook(actor, kind, query);
  const name = ['salonsetu', kind, query.from, query.to].filter(Boolean).join('-');
  res.attachment(`${name}.xlsx`).send(bytes);
}
