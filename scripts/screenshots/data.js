// Every name here is invented.

export const CATEGORIES = ['Hair', 'Colour', 'Skin', 'Waxing', 'Nails'];

// A pack's ground, body and cap.
const PAINTS = {
  amber: ['#fbf0dc', '#d9952f', '#4a2f12'],
  plum: ['#f3e8f3', '#8d4a86', '#35172f'],
  mint: ['#e2f3ec', '#62b39a', '#17493c'],
  rose: ['#fce9e8', '#e58b8b', '#6d2430'],
  blue: ['#e4eefa', '#5b8fd0', '#182f55'],
};

export const PRODUCTS = [
  ['Keshvi', 'Argan Repair Shampoo', '1 L', 1150, 'Hair', 'pump', 'amber'],
  ['Rangika', 'Cream Colour 4.20 Burgundy', '60 g', 340, 'Colour', 'tube', 'plum'],
  ['Tvasha', 'Cucumber Massage Cream', '500 g', 780, 'Skin', 'jar', 'mint'],
  ['Keshvi', 'Keratin Shine Serum', '100 ml', 620, 'Hair', 'dropper', 'blue'],
  ['Tvasha', 'Rose Liposoluble Wax', '800 g', 950, 'Waxing', 'jar', 'rose'],
  ['Rangika', 'Sweet Almond Cuticle Oil', '30 ml', 260, 'Nails', 'dropper', 'amber'],
].map(([brandName, name, unit, mrp, category, pack, paint]) => ({
  ...{ brandName, name, unit, category, pack },
  mrpPaise: mrp * 100,
  colours: PAINTS[paint],
}));

/** `discounts` follows the order of PRODUCTS. */
export const WHOLESALERS = [
  { name: 'Tarang Beauty Traders', km: 4.2, discounts: [28, 25, 22, 30, 20, 15] },
  { name: 'Neelkamal Salon Supply', km: 1.3, discounts: [24, 20, 25, 18] },
  { name: 'Sagar Lane Agencies', km: 8.6, discounts: [20, 22] },
];

export const SALON = { name: 'Gulmohar Hair Studio' };

export const ORDER = { quantities: [6, 24, 4], note: 'Closed on Tuesdays. Please come after 11.' };

export const APPLICANTS = [
  {
    type: 'salon',
    name: 'Mogra Beauty Lounge',
    taxId: '27AAAAA0001A1Z1',
    address: '8 Garden Lane, Bandra West, Mumbai',
    pincode: '400050',
  },
  { type: 'wholesaler', name: 'Palash Cosmetics Depot', taxId: '27AAAAA0002A1Z0' },
  { type: 'salon', name: 'Two Mirrors Unisex Salon' },
  { type: 'brand', name: 'Vanika Botanicals', taxId: '27AAAAA0003A1ZZ' },
];
