import { formatRupees } from '#domain/money.js';

const mail = (subject, ...paragraphs) => ({ subject, text: `${paragraphs.join('\n\n')}\n` });

const titleOf = item => [item.name, item.unit].filter(Boolean).join(', ');

export const signInCodeMail = (code, minutes) =>
  mail(
    `${code} is your SalonSetu code`,
    `Your sign-in code is ${code}. It works once, for ${minutes} minutes.`,
    'If you did not ask for it, ignore this mail. Never share the code.',
  );

export const approvalMail = (business, isRevision) =>
  mail(
    isRevision ? 'Your changes are approved' : 'Your SalonSetu registration is approved',
    isRevision
      ? `The changes to ${business.name} are approved and now in use.`
      : `${business.name} is approved. Open SalonSetu to start trading.`,
  );

export const rejectionMail = (business, isRevision) =>
  mail(
    isRevision ? 'Your changes were not approved' : 'Your SalonSetu registration needs changes',
    `${isRevision ? 'The changes to' : 'The application for'} ${business.name} could not be approved.`,
    `Reason: ${business.rejectionReason}`,
    'Open SalonSetu to correct the details and submit them again.',
  );

export const newOrderMail = order =>
  mail(
    `New order ${order.number} from ${order.salon.name}`,
    `${order.salon.name} placed order ${order.number} for ${formatRupees(order.totalPaise)}.`,
    order.lines.map(line => `${line.qty} × ${titleOf(line)}`).join('\n'),
    'Open SalonSetu to accept or reject it.',
  );

export const mrpChangeMail = listings =>
  mail(
    'The MRP changed on products that you offer',
    'Your discounts are unchanged, so these offers have new prices:',
    listings
      .map(
        listing =>
          `${titleOf(listing)}: MRP ${formatRupees(listing.previousMrpPaise)} is now ` +
          formatRupees(listing.mrpPaise),
      )
      .join('\n'),
  );
