export const BUSINESS_TYPES = ['brand', 'wholesaler', 'salon'];
export const REG_STATUSES = ['pending', 'approved', 'rejected'];

/** Once a business is approved, a change to these waits for an admin. */
export const REVIEWED_BUSINESS_FIELDS = [
  'name',
  'taxId',
  'address',
  'pincode',
  'lat',
  'lng',
  'documents',
];
export const FREE_BUSINESS_FIELDS = ['contactName', 'phone', 'deliveryRadiusKm'];

export const DELETED_BUSINESS_NAME = 'Deleted business';

export const isTrading = business =>
  business.regStatus === 'approved' && !business.suspended && !business.deleted;
