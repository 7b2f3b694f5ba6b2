import sharp from 'sharp';
import { fileForm } from './client.js';

/** A sharp image of one colour. */
export const plainPicture = (background, width = 40, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } });

/** Uploads a product image as this brand, and gives its key. */
export async function uploadImage(brand, picture = plainPicture('teal').png()) {
  const form = fileForm(await picture.toBuffer(), { purpose: 'image' });
  return (await brand.post('/files', form)).key;
}
