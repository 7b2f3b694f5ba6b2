import sharp from 'sharp';

const FONT = 'font-family="Inter, Helvetica, Arial, sans-serif"';

const box = (width, top, bottom, radius, fill) =>
  `<rect x="${400 - width / 2}" y="${top}" width="${width}" height="${bottom - top}" rx="${radius}" fill="${fill}"/>`;

// Each pack stands at y = 640 in a picture 800 wide, and has room for a label from `labelTop`.
const PACKS = {
  pump: (body, cap) => ({
    shapes: `${box(28, 170, 240, 0, cap)}<path d="M345 150h150l14 34h-164z" fill="${cap}"/>
      ${box(84, 220, 280, 10, cap)}${box(220, 268, 640, 48, body)}`,
    labelTop: 380,
  }),
  tube: (body, cap) => ({
    shapes: `${box(130, 560, 640, 12, cap)}<path d="M275 180h250l-42 390h-166z" fill="${body}"/>
      ${box(258, 160, 186, 4, cap)}`,
    labelTop: 270,
  }),
  jar: (body, cap) => ({
    shapes: box(360, 350, 640, 44, body) + box(380, 280, 370, 18, cap),
    labelTop: 430,
  }),
  dropper: (body, cap) => ({
    shapes: box(56, 160, 280, 28, cap) + box(104, 260, 340, 10, cap) + box(210, 330, 640, 40, body),
    labelTop: 420,
  }),
};

const picture = (width, height, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  ).png();

export function packShot({ brandName, pack, unit, colours: [ground, body, cap] }) {
  const { shapes, labelTop } = PACKS[pack](body, cap);
  const line = (text, below, size) =>
    `<text x="400" y="${labelTop + below}" font-size="${size}" font-weight="700" fill="${cap}" text-anchor="middle" ${FONT}>${text}</text>`;
  return picture(
    800,
    800,
    `<rect width="800" height="800" fill="#fff"/><circle cx="400" cy="420" r="330" fill="${ground}"/>
    <ellipse cx="400" cy="642" rx="190" ry="16" fill="${cap}" opacity="0.14"/>${shapes}
    ${box(166, labelTop, labelTop + 150, 12, '#fff')}${line(brandName.toUpperCase(), 54, 26)}
    ${box(60, labelTop + 74, labelTop + 79, 2, body)}${line(unit, 118, 22)}`,
  );
}

export function specimenLicence({ name, address, pincode, taxId }) {
  const facts = { Establishment: name, Address: `${address} ${pincode}`, GSTIN: taxId };
  const rows = Object.entries(facts).map(
    ([label, value], index) =>
      `<text x="90" y="${270 + index * 110}" font-size="24" fill="#6b6455">${label}</text>
      <text x="90" y="${310 + index * 110}" font-size="32" font-weight="700">${value}</text>`,
  );
  return picture(
    1000,
    680,
    `<rect width="1000" height="680" fill="#fdfaf1"/>
    <rect x="30" y="30" width="940" height="620" fill="none" stroke="#b9a36b" stroke-width="6"/>
    <g ${FONT} fill="#2b2820">
      <text x="500" y="130" font-size="44" font-weight="700" text-anchor="middle">Shop registration certificate</text>
      <text x="500" y="180" font-size="26" letter-spacing="8" fill="#a3452c" text-anchor="middle">SPECIMEN</text>
      ${rows.join('')}
    </g>`,
  );
}
