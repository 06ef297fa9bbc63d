import { setReadPosition } from '../../src/models/conversationModel.js';
import { insertShare } from '../../src/models/locationShareModel.js';
import { insertMessage } from '../../src/models/messageModel.js';
import { openConversation } from '../../src/services/conversationService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { findListingByName, findSampleUser } from './support.js';

// Conversations of the login `member`. A message is its sender, its text and its kind.
const CONVERSATIONS = [
  {
    kind: 'friend',
    peer: 'james',
    minutesAgo: 3000,
    messages: [
      ['james', 'Did your gas bill come through the app in the end?'],
      ['member', 'It did, thanks. I set a reminder too.'],
    ],
  },
  {
    kind: 'listing',
    peer: 'owner',
    listingName: 'Erguvan Konağı',
    minutesAgo: 1500,
    messages: [
      ['member', 'Hello! Could we leave our bags with you before check-in?'],
      ['owner', 'Of course, any time after 8. There will be tea waiting.'],
    ],
  },
  {
    kind: 'match',
    peer: 'emre',
    minutesAgo: 310,
    isUnread: true,
    messages: [['emre', 'Merhaba Anna! Have you found a favourite coffee place yet?']],
  },
  {
    kind: 'friend',
    peer: 'maria',
    minutesAgo: 95,
    isUnread: true,
    messages: [
      ['member', 'Where shall we eat when you are here?'],
      ['maria', 'Lodos Meyhanesi', 'listing'],
      ['maria', 'This one! Everyone talks about their meze.'],
    ],
  },
  {
    kind: 'friend',
    peer: 'deniz',
    minutesAgo: 0,
    messages: [
      ['deniz', 'Are you on the ferry yet?'],
      ['member', 'Just made it. Where shall we meet?'],
      ['deniz', 'By the bull statue. It gets crowded, so here is my location'],
      ['deniz', '', 'location'],
      ['member', 'I see you. Two minutes!'],
    ],
  },
];

const BULL_STATUE = { lat: 40.9904, lng: 29.0292 };

async function createMessage(transaction, message, recipientId) {
  const listing =
    message.kind === 'listing' ? await findListingByName(transaction, message.text) : null;
  const { id, conversationId, senderId } = await insertMessage(transaction, {
    ...message,
    targetId: listing?.id,
  });
  if (message.kind === 'location') {
    await insertShare(transaction, {
      id,
      conversationId,
      fromId: senderId,
      toId: recipientId,
      ...BULL_STATUE,
      updatedAt: new Date(),
      expiresAt: addToNow(1, 'hour'),
    });
  }
  return id;
}

async function createConversation(
  transaction,
  member,
  { kind, peer: peerLogin, listingName, minutesAgo, isUnread, messages },
) {
  const peer = await findSampleUser(transaction, peerLogin);
  const listing = listingName ? await findListingByName(transaction, listingName) : null;
  const conversationId = await openConversation(transaction, {
    kind,
    userIds: [member.id, peer.id],
    subjectId: listing?.id,
    subjectTitle: listingName,
  });

  for (const [index, [login, text, messageKind = 'text']] of messages.entries()) {
    const [sender, recipient] = login === 'member' ? [member, peer] : [peer, member];
    const createdAt = addToNow(index - messages.length - minutesAgo, 'minute');
    const lastReadMessageId = await createMessage(
      transaction,
      { conversationId, senderId: sender.id, kind: messageKind, text, createdAt },
      recipient.id,
    );
    for (const reader of isUnread ? [sender] : [sender, recipient]) {
      await setReadPosition(transaction, { conversationId, userId: reader.id, lastReadMessageId });
    }
  }
}

export async function createSamples(transaction) {
  const member = await findSampleUser(transaction, 'member');
  for (const conversation of CONVERSATIONS) {
    await createConversation(transaction, member, conversation);
  }
}
