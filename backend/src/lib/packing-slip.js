import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatRupees } from '#domain/money.js';
import { lineTotalPaise } from '#domain/orders.js';

const { resolve } = createRequire(import.meta.url);
const fontFile = (family, name, weight) =>
  resolve(`@expo-google-fonts/${family}/${weight}/${name}_${weight}.ttf`);

const MARGIN = 40;
const WIDTH = 515;
const FOOT = 790;
const PADDING = 5;
const [INK, QUIET, LINE] = ['#15171d', '#626873', '#c9ced8'];

const CAPTION = { size: 8, color: QUIET };
const BOLD = { bold: true };
const COLUMNS = [
  { title: 'No.', x: 18, width: 20 },
  { title: 'Product', x: 40, width: 240 },
  { title: 'Qty', x: 285, width: 35, align: 'right' },
  { title: 'MRP', x: 322, width: 58, align: 'right' },
  { title: 'Price', x: 382, width: 58, align: 'right' },
  { title: 'Amount', x: 440, width: 75, align: 'right' },
];

const DEVANAGARI = /\p{Script=Devanagari}/u;
// PDFKit shapes each word in the script that it starts with, which would break these conjuncts.
const LATIN_INTO_DEVANAGARI = /(\p{Script=Latin}[^\s\p{L}]*)(?=\p{Script=Devanagari})/gu;
// Neither font has them.
const EMOJI = /\p{Emoji_Presentation}|\uFE0F/gu;

const indianTime = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});

/** Sets the style, and gives the text to draw. Noto has Latin letters too, so a mixed name takes it whole. */
function styled(doc, text, { size = 9, bold, color = INK } = {}) {
  const weight = bold ? '600SemiBold' : '400Regular';
  const font = DEVANAGARI.test(text)
    ? fontFile('noto-sans-devanagari', 'NotoSansDevanagari', weight)
    : fontFile('inter', 'Inter', weight);
  doc.font(font).fontSize(size).fillColor(color);
  return String(text).replace(EMOJI, '').replace(/\s+/g, ' ').replace(LATIN_INTO_DEVANAGARI, '$1 ');
}

// A cell is `{ x, width, align, texts: [[text, style], …] }`, and a row is cells side by side.
const textsOf = cell => cell.texts.filter(([text]) => text);

const rowHeight = (doc, cells) =>
  Math.max(
    ...cells.map(cell =>
      textsOf(cell).reduce(
        (sum, [text, style]) =>
          sum + doc.heightOfString(styled(doc, text, style), { width: cell.width }),
        2 * PADDING,
      ),
    ),
  );

function drawRow(doc, cells, { ruled = true } = {}) {
  const top = doc.y;
  const bottom = top + rowHeight(doc, cells);
  for (const { x, width, align, ...cell } of cells) {
    doc.y = top + PADDING;
    for (const [text, style] of textsOf(cell)) {
      doc.text(styled(doc, text, style), MARGIN + x, doc.y, { width, align });
    }
  }
  if (ruled)
    doc
      .moveTo(MARGIN, bottom)
      .lineTo(MARGIN + WIDTH, bottom)
      .lineWidth(0.5)
      .stroke(LINE);
  doc.y = bottom;
}

const halves = (left, right, align) => [
  { x: 0, width: WIDTH / 2 - 10, texts: left },
  { x: WIDTH / 2, width: WIDTH / 2, texts: right, align },
];

const partyTexts = (title, { name, address, pincode, contactName, phone, taxId }) => [
  [title, CAPTION],
  [name, { size: 11, bold: true }],
  [[address, pincode].filter(Boolean).join(', ')],
  [[contactName, phone].filter(Boolean).join(' · ')],
  [taxId && `GSTIN ${taxId}`, CAPTION],
];

function drawHead(doc, { number, status, createdAt, salon, wholesaler, note }) {
  const title = [['Packing slip', { size: 20, bold: true }], ['This is not a tax invoice.']];
  const facts = [
    [`Order ${number}`, { size: 14, bold: true }],
    [`Placed ${indianTime.format(createdAt)}`],
    [`Status: ${status}`, BOLD],
  ];
  drawRow(doc, halves(title, facts, 'right'));
  drawRow(doc, halves(partyTexts('From', wholesaler), partyTexts('Deliver to', salon)));
  if (note) drawRow(doc, [{ x: 0, width: WIDTH, texts: [['Delivery note', CAPTION], [note]] }]);
  doc.y += 2 * PADDING;
}

const inColumns = cells => COLUMNS.map((column, index) => ({ ...column, texts: cells[index] }));

const HEADINGS = inColumns(COLUMNS.map(({ title }) => [[title, CAPTION]]));

// Lakhs and crores take smaller type, so that no amount breaks across lines.
const amount = paise => [[formatRupees(paise), { size: paise < 1e9 ? 8.5 : 7 }]];

const lineCells = (line, index) =>
  inColumns([
    [[index + 1]],
    [
      [line.name, BOLD],
      [[line.brandName, line.unit, line.sku].filter(Boolean).join(' · '), CAPTION],
    ],
    [[line.qty, BOLD]],
    amount(line.mrpPaise),
    amount(line.unitPricePaise),
    amount(lineTotalPaise(line)),
  ]);

function drawLines(doc, lines) {
  drawRow(doc, HEADINGS);
  for (const cells of lines.map(lineCells)) {
    if (doc.y + rowHeight(doc, cells) > FOOT) drawRow(doc.addPage(), HEADINGS);
    // A box for the packer to tick.
    doc
      .rect(MARGIN, doc.y + PADDING + 1, 9, 9)
      .lineWidth(0.5)
      .stroke(QUIET);
    drawRow(doc, cells);
  }
}

function drawTotal(doc, { lines, totalPaise, mrpTotalPaise }) {
  const units = lines.reduce((sum, line) => sum + line.qty, 0);
  const cells = halves(
    [
      [`Products: ${lines.length} · Units: ${units}`, BOLD],
      ['Received by (name and signature):', CAPTION],
    ],
    [
      [`Total ${formatRupees(totalPaise)}`, { size: 13, bold: true }],
      [`At MRP ${formatRupees(mrpTotalPaise)}. Prices include GST.`, CAPTION],
    ],
    'right',
  );
  if (doc.y + rowHeight(doc, cells) > FOOT) doc.addPage();
  drawRow(doc, cells, { ruled: false });
}

function drawPageFeet(doc, { number }) {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    doc.y = FOOT + PADDING;
    const left = [[`Order ${number} · Packing slip, not a tax invoice`, CAPTION]];
    drawRow(doc, halves(left, [[`Page ${page + 1} of ${count}`, CAPTION]], 'right'), {
      ruled: false,
    });
  }
}

/** The bytes of an A4 PDF. */
export async function packingSlip(order) {
  // Slow to load, and most processes never print a slip.
  const { default: PDFDocument } = await import('pdfkit');
  const doc = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    bufferPages: true,
    info: { Title: `Packing slip ${order.number}` },
  });
  doc.lineGap(1);
  drawHead(doc, order);
  drawLines(doc, order.lines);
  drawTotal(doc, order);
  drawPageFeet(doc, order);
  doc.end();
  return buffer(doc);
}
