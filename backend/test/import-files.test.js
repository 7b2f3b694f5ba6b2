import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import iconv from 'iconv-lite';
import { refused } from './support/client.js';
import { openMarket, PDF } from './support/market.js';
import { startTestServer } from './support/server.js';
import { counts, formatted, preview, readings, workbook } from './support/spreadsheets.js';

const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const brand = await market.member('brand');

const read = async (file, fields) =>
  readings(await preview(brand, file, fields), 'sku', 'name', 'mrpPaise');

const TABLE = [
  ['Item Code', 'PRODUCT NAME ', 'M.R.P. (Rs.)'],
  ['00731', 'Men’s Crème, Matt', 'Rs. 1,250.50/-'],
  ['6/77', '4.25', '349'],
];
const EXPECTED = [
  ['00731', 'Men’s Crème, Matt', 125_050],
  ['6/77', '4.25', 34_900],
];
const TITLED = [['Price list'], ['From 1 April'], [], ...TABLE, [], ['', 'Grand Total', '1599.50']];

const asText = (rows, separator, newline = '\r\n') =>
  rows
    .map(row => row.map(cell => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator))
    .join(newline);

const FORMS = {
  'UTF-8 with a byte-order mark': `\ufeff${asText(TABLE, ',')}`,
  'Windows-1252': iconv.encode(asText(TITLED, ','), 'windows-1252'),
  'Excel’s Unicode text': iconv.encode(asText(TITLED, '\t'), 'utf16le', { addBOM: true }),
  'semicolons and old Mac line ends': asText(TITLED, ';', '\r'),
  '.xlsx': workbook({ List: TITLED }),
  '.xls': workbook({ List: TITLED }, { bookType: 'biff8' }),
  'an XML spreadsheet': workbook({ List: TITLED }, { bookType: 'xlml' }),
  'a web page named .xls': workbook({ List: TABLE }, { bookType: 'html' }),
  'a header repeated on each page': asText([TABLE[0], TABLE[1], TABLE[0], TABLE[2]], ','),
  'a row of units': asText([TABLE[0], ['', '', 'INR'], ...TABLE.slice(1)], ','),
  'a header split over two rows': asText(
    [['Item', 'Product', 'MRP'], ['Code', 'Name', '(Rs)'], ...TABLE.slice(1)],
    ',',
  ),
};

for (const [form, file] of Object.entries(FORMS)) {
  test(`a price list reads the same as ${form}`, async () =>
    assert.deepEqual(await read(file), EXPECTED));
}

test('a row’s line is its row number in the file', async () => {
  for (const file of [asText(TITLED, ','), workbook({ List: TITLED })]) {
    const { rows } = await preview(brand, file);
    assert.deepEqual([rows[0].line, rows[1].line], [5, 6]);
  }
});

test('amounts are read as people write them, and doubtful ones are faults', async () => {
  const amounts = ['₹99,999.00', 'INR 499.000', '?325', '264.875', '1.250', '12,50', '#REF!', '0'];
  const rows = await read(['SKU\tName\tMRP', ...amounts.map((mrp, n) => `A${n}\tWax\t${mrp}`)]);
  const paise = rows.slice(0, 4).map(row => row[2]);
  assert.deepEqual(paise, [9_999_900, 49_900, 32_500, 26_488]);
  assert.match(rows[4], /MRP: “1.250” could be rupees or thousands/);
  assert.match(rows[5], /“12,50” is not an amount/);
  assert.match(rows[6], /formula with no result/);
  assert.match(rows[7], /above zero/);
});

test('a file with decimal commas has points between its thousands', async () => {
  const rows = await read(['SKU;Name;MRP', 'A;Wax;349,5', '1.250;Gel;1.250']);
  assert.deepEqual(rows, [
    ['A', 'Wax', 34_950],
    ['1.250', 'Gel', 125_000],
  ]);
});

test('a cell’s format keeps zeros and sizes, and what Excel has spoilt is a fault', async () => {
  const file = workbook({
    List: [
      ['SKU', 'Name', 'Size', 'MRP'],
      [formatted(731, '00000'), 'Wax', formatted(250, '0" ml"'), formatted(1250.5, '"₹"#,##0')],
      [8901234567890, 'Gel', null, 0.1 + 0.2],
      [formatted(28277, 'mmm-yy'), 'Shade', null, 1],
      ['8.90123E+12', 'Oil', null, 1],
    ],
  });
  const rows = readings(await preview(brand, file), 'sku', 'unit', 'mrpPaise');
  assert.deepEqual(rows.slice(0, 2), [
    ['00731', '250 ml', 125_050],
    ['8901234567890', '', 30],
  ]);
  assert.match(rows[2], /“Jun-77” was turned into a date/);
  assert.match(rows[3], /Excel has rounded/);
});

test('a name merged over its sizes belongs to each of them', async () => {
  const rows = [
    ['Name', 'Size', 'MRP'],
    ['Wax', '50 g', 99],
    [null, '100 g', 179],
  ];
  const shown = await preview(brand, workbook({ rows }, { merges: ['A2:A3'] }));
  assert.deepEqual(readings(shown, 'name', 'unit')[1], ['Wax', '100 g']);
});

test('a product that begins with “Total” is no total row', async () => {
  const rows = await read(['SKU,Name,MRP', 'T5,Total Repair 5,99', 'T,Total,50', 'Total,,149']);
  assert.deepEqual(
    rows.map(row => row[1]),
    ['Total Repair 5', 'Total'],
  );
});

test('an unquoted comma is a fault, and never an MRP of ₹1', async () => {
  assert.match((await read(['SKU,Name,MRP', 'A,Wax,1,250']))[0], /more cells than the header/);
});

test('in a retail listing MRP outranks Price, and Quantity is the size', async () => {
  const { columns } = await preview(brand, [
    'Id,Brand,product_title,Quantity,Price,MRP,Category,Sub-Category',
    '7,Kesh,Wax,50 g,80,99,beauty,styling',
  ]);
  assert.deepEqual(columns, {
    ...{ sku: 'Id', name: 'product_title', unit: 'Quantity' },
    ...{ mrpPaise: 'MRP', categoryId: 'Sub-Category' },
  });
});

test('unknown headers can be named, on upload or afterwards', async () => {
  const file = ['Maal,Daam', 'Wax,99'];
  const columns = { name: 'Maal', mrpPaise: 'Daam' };
  const unread = await preview(brand, file);
  assert.deepEqual(unread.counts, counts({ error: 1 }));
  for (const shown of [
    await brand.patch(`/imports/${unread.id}`, { columns }),
    await preview(brand, file, { columns: JSON.stringify(columns) }),
  ]) {
    assert.deepEqual(readings(shown, 'name', 'mrpPaise'), [['Wax', 9900]]);
  }
  for (const wrong of ['{"name":"Naam"}', '{"colour":"Maal"}', '{']) {
    await refused(preview(brand, file, { columns: wrong }), 422, 'invalid');
  }
});

test('the sheet with the items is read, the others are mentioned, and one can be chosen', async () => {
  const file = workbook({ Notes: [['Read me']], Hair: TABLE, Skin: [TABLE[0], TABLE[2]] });
  const shown = await preview(brand, file);
  assert.deepEqual([shown.sheet, shown.rows.length], ['Hair', 2]);
  assert.match(shown.notices[0], /Only the sheet “Hair”/);
  assert.equal((await brand.patch(`/imports/${shown.id}`, { sheet: 'Skin' })).rows.length, 1);
});

function container(parts, options) {
  const files = XLSX.CFB.utils.cfb_new();
  Object.entries(parts).forEach(([name, bytes]) => XLSX.CFB.utils.cfb_add(files, name, bytes));
  return XLSX.CFB.write(files, { type: 'buffer', ...options });
}

function declaringHugeParts(bytes) {
  const directory = bytes.indexOf('PK\x01\x02', 0, 'latin1');
  bytes.writeUInt32LE(900 * 1024 * 1024, directory + 24);
  return bytes;
}

const manyRows = count => ['SKU,Name', ...Array.from({ length: count }, (_, n) => `S${n},Wax`)];
const ENCRYPTED = { '/EncryptionInfo': Buffer.alloc(64), '/EncryptedPackage': Buffer.alloc(64) };

const REFUSALS = {
  'an empty file': ['\n,,\n', 422, /empty/],
  'a PDF': [PDF, 422, /a PDF file/],
  'a letter': ['Dear Sir\nPlease find our list', 422, /No table/],
  'a workbook cut short': [workbook({ TABLE }).subarray(0, 3000), 422, /damaged/],
  'a workbook with a password': [container(ENCRYPTED), 422, /password/],
  'an unclosed quotation mark': ['SKU,Name\nA,Wax\nB,"Gel\nC,Oil', 422, /Line 3/],
  'a hugely expanding workbook': [declaringHugeParts(workbook({ TABLE })), 413, /expands/],
  'a file of 10,001 rows': [manyRows(10_001), 413, /10,000 rows/],
  'a file of 200,000 rows': [manyRows(200_000), 413, /10,000 rows/],
  'a file over 5 MB': [Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 413, /5 MB/],
};

for (const [what, [file, status, cause]] of Object.entries(REFUSALS)) {
  test(`${what} is refused with its cause`, async () => {
    const code = status === 413 ? 'too_large' : 'unsupported_file';
    assert.match((await refused(preview(brand, file), status, code)).message, cause);
  });
}

test('10,000 rows are previewed', async () =>
  assert.deepEqual((await preview(brand, manyRows(10_000))).counts, counts({ create: 10_000 })));
