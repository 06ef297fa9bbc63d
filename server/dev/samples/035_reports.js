import { insertReport } from '../../src/models/reportModel.js';
import { logModerationAction } from '../../src/models/moderationLogModel.js';
import { insertTip } from '../../src/models/tipModel.js';
import { insertUser } from '../../src/models/userModel.js';
import { copyMedia } from '../../src/services/mediaService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { findListingByName, findSampleUser, getSampleEmail } from './support.js';

async function createReports(transaction) {
  const reporter = await findSampleUser(transaction, 'james');
  const author = await insertUser(transaction, {
    displayName: 'Best Tours',
    email: getSampleEmail('tours'),
  });
  const text = 'Skip every queue! Half-price museum tickets, message me and pay in advance.';
  const tipId = await insertTip(transaction, {
    userId: author.id,
    city: 'denizli',
    text,
    createdAt: addToNow(-7, 'day'),
  });
  await insertReport(transaction, {
    reporterId: reporter.id,
    authorId: author.id,
    targetType: 'tip',
    targetId: tipId,
    reason: 'fraud',
    snapshot: { title: null, text, media: [] },
  });

  const listing = await findListingByName(transaction, 'Ege Scooter');
  await insertReport(transaction, {
    reporterId: reporter.id,
    authorId: listing.ownerId,
    targetType: 'listing',
    targetId: listing.id,
    reason: 'incorrect',
    details: 'A sign on the door says that they are closed until April.',
    snapshot: {
      title: listing.name,
      text: listing.description,
      media: await copyMedia(transaction, listing.photoIds),
    },
  });
}

async function createSuspension(transaction) {
  const moderator = await findSampleUser(transaction, 'moderator');
  const reason = 'Asked members for deposits on flats that do not exist.';
  const user = await insertUser(transaction, {
    displayName: 'Cheap Flats',
    email: getSampleEmail('flats'),
    suspendedAt: new Date(),
    suspensionReason: reason,
  });
  await logModerationAction(transaction, {
    moderatorId: moderator.id,
    action: 'suspend',
    targetType: 'member',
    targetId: user.id,
    reason,
  });
}

export async function createSamples(transaction) {
  await createReports(transaction);
  await createSuspension(transaction);
}
