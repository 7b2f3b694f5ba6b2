import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { BUSINESS_TYPES } from '../businesses.js';
import { DELIVERY_RADIUS_KM } from '../distance.js';
import { MAX_DOCUMENTS } from '../files.js';
import { fileKeys, requiredText, version } from './fields.js';

// Text copied from contacts or a chat brings typographic dashes and invisible direction marks.
const withoutGaps = text => text.replace(/[\s\u200b-\u2015\u202a-\u202e-]/g, '');

function indianPhone(text) {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  return phone?.country === 'IN' && phone.isValid() ? phone.number : '';
}

const PHONE_MESSAGE = 'Enter a 10-digit Indian phone number.';
const PINCODE_MESSAGE = 'Enter the 6-digit pincode.';
const TAX_ID_MESSAGE = 'Enter the 15 letters and digits of the GSTIN.';
const RADIUS_MESSAGE = `Enter a distance from ${DELIVERY_RADIUS_KM.min} to ${DELIVERY_RADIUS_KM.max} km.`;

const degrees = (limit, name) => {
  const message = `Enter a ${name} from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};

export const coordinates = z.object({
  lat: degrees(90, 'latitude'),
  lng: degrees(180, 'longitude'),
});

export const businessFields = z.object({
  type: z.enum(BUSINESS_TYPES, 'Choose brand, wholesaler or salon.'),
  name: requiredText(120, 'Enter the business name.'),
  contactName: requiredText(120, 'Enter the contact person’s name.'),
  phone: z
    .string(PHONE_MESSAGE)
    .overwrite(text => indianPhone(withoutGaps(text).replace(/[()]/g, '')))
    .min(1, PHONE_MESSAGE),
  taxId: z
    .string(TAX_ID_MESSAGE)
    .overwrite(withoutGaps)
    .regex(/^[0-9A-Za-z]{15}$/, TAX_ID_MESSAGE)
    .toUpperCase(),
  address: requiredText(500, 'Enter the address.'),
  pincode: z
    .string(PINCODE_MESSAGE)
    .overwrite(withoutGaps)
    .regex(/^\d{6}$/, PINCODE_MESSAGE),
  lat: coordinates.shape.lat.nullish(),
  lng: coordinates.shape.lng.nullish(),
  documents: fileKeys(MAX_DOCUMENTS, 'documents').min(1, 'Attach at least one document.'),
  deliveryRadiusKm: z
    .number(RADIUS_MESSAGE)
    .min(DELIVERY_RADIUS_KM.min, RADIUS_MESSAGE)
    .max(DELIVERY_RADIUS_KM.max, RADIUS_MESSAGE)
    .optional(),
});

const withWholeLocation = schema =>
  schema.refine(({ lat, lng }) => typeof lat === typeof lng, {
    path: ['lat'],
    message: 'Give both latitude and longitude.',
  });

// A brand's or salon's record has a null radius, and must be accepted when it is sent back.
const sentFields = businessFields.extend({
  deliveryRadiusKm: businessFields.shape.deliveryRadiusKm.nullable(),
});

export const newBusiness = withWholeLocation(sentFields);
export const businessEdit = withWholeLocation(sentFields.partial().extend({ version }));
