import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const TABLE = new URL('../../data/pincodes.csv', import.meta.url);

const centroids = new Map(
  Papa.parse(readFileSync(TABLE, 'utf8'), { header: true, skipEmptyLines: true }).data.map(row => [
    row.pincode,
    { lat: Number(row.lat), lng: Number(row.lng) },
  ]),
);

export const centroidOf = pincode => centroids.get(pincode);
