import { IMPORT_KIND_OF_ROLE } from '#domain/imports.js';
import { ImportPreviewScreen } from '../../screens/spreadsheets/ImportPreviewScreen';
import { SpreadsheetsScreen } from '../../screens/spreadsheets/SpreadsheetsScreen';

const IMPORTERS = Object.keys(IMPORT_KIND_OF_ROLE);

export default [
  {
    name: 'Spreadsheets',
    path: 'spreadsheets',
    component: SpreadsheetsScreen,
    for: [...IMPORTERS, 'salon'],
  },
  {
    name: 'ImportPreview',
    path: 'spreadsheets/:id',
    component: ImportPreviewScreen,
    for: IMPORTERS,
  },
];
