import { convertToLira } from '../utils/money.js';
import { serializeJoinedListing } from './listingSerializer.js';
import { serializeAuthor } from './userSerializer.js';

/** The statuses of a booking or taxi request in which the owner sees the member's contact. */
const CONTACT_STATUSES = ['confirmed', 'completed', 'accepted', 'arrived'];

function serializeRequestFields(row, language) {
  const sharesContact = row.userId && CONTACT_STATUSES.includes(row.status);
  return {
    id: row.id,
    listing: serializeJoinedListing(row, language),
    listingPhone: row.listingPhone,
    userId: row.userId,
    member: row.userId && serializeAuthor(row),
    memberContact: sharesContact ? { phone: row.memberPhone, email: row.memberEmail } : null,
    pickup: JSON.parse(row.pickup),
    status: row.status,
    closedBy: row.closedBy,
    expiresAt: row.expiresAt,
    closedAt: row.closedAt,
    createdAt: row.createdAt,
  };
}

export function serializeBooking(row, language) {
  return {
    ...serializeRequestFields(row, language),
    kind: row.kind,
    listingId: row.listingId,
    listingAddress: row.listingAddress,
    offerName: row.offerName,
    unitPrice: convertToLira(row.unitPriceKurus),
    total: convertToLira(row.totalKurus),
    from: row.startDate,
    to: row.endDate,
    guests: row.guestCount,
    note: row.note,
    reason: row.reason,
    confirmedAt: row.confirmedAt,
  };
}

export function serializeTaxiRequest(row, language) {
  return {
    ...serializeRequestFields(row, language),
    operatorListingId: row.listingId,
    dropoff: JSON.parse(row.dropoff),
    when: row.pickupAt,
    isScheduled: row.isScheduled,
    plate: row.plate,
    acceptedAt: row.acceptedAt,
    estimatedArrivalAt: row.estimatedArrivalAt,
    arrivedAt: row.arrivedAt,
  };
}
