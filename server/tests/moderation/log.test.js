import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { logModerationAction } from '../../src/models/moderationLogModel.js';
import { createListing } from '../support/factories.js';
import { createEvent } from '../support/guideFactories.js';
import { createMember, createModerator } from '../support/members.js';

async function listTargetNames(moderator) {
  const { body } = await moderator.api.get('/moderation/actions').expect(200);
  return body.items.map((entry) => entry.targetName);
}

function logAction(moderator, targetType, targetId) {
  return logModerationAction(db, {
    moderatorId: moderator.id,
    action: 'approve',
    targetType,
    targetId,
  });
}

describe('target names in the moderation log', () => {
  it('names each target', async () => {
    const moderator = await createModerator();
    await logAction(moderator, 'member', (await createMember()).id);
    await logAction(moderator, 'listing', (await createListing()).id);

    expect(await listTargetNames(moderator)).toEqual(['Lodos Meyhanesi', 'Anna Keller']);
  });

  it('names a claim after its listing', async () => {
    const [moderator, member, listing] = [
      await createModerator(),
      await createMember(),
      await createListing(),
    ];
    await member.api
      .post(`/listings/${listing.id}/claims`)
      .send({ phone: '0532 000 11 22', evidence: 'I am the owner.' });
    await logAction(moderator, 'claim', (await db('listingClaims').first()).id);

    expect(await listTargetNames(moderator)).toEqual([listing.name]);
  });

  it('keeps the name of an item that an editor deleted', async () => {
    const [moderator, event] = [await createModerator(), await createEvent()];

    await moderator.api.delete(`/moderation/events/${event.id}`);

    expect(await listTargetNames(moderator)).toEqual([event.title]);
  });

  it('has no name for a deleted account', async () => {
    const [moderator, member] = [await createModerator(), await createMember()];
    await logAction(moderator, 'member', member.id);

    await member.api.delete('/me');

    expect(await listTargetNames(moderator)).toEqual([null]);
  });

  it.each(['ad', 'galleryPhoto', 'ticket', 'article', 'channel', 'banner', 'provider', 'tip'])(
    'has no name for a missing %s',
    async (targetType) => {
      const moderator = await createModerator();
      await logAction(moderator, targetType, '1');

      expect(await listTargetNames(moderator)).toEqual([null]);
    },
  );
});
