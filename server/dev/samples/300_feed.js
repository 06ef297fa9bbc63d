import { insertBlock } from '../../src/models/blockModel.js';
import { insertComment } from '../../src/models/commentModel.js';
import { insertPost, setPostLike } from '../../src/models/postModel.js';
import { setFollowing, setFriendship } from '../../src/models/relationshipModel.js';
import { insertUser } from '../../src/models/userModel.js';
import { openConversation } from '../../src/services/conversationService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { createSamplePhoto, findSampleUser, getSampleEmail } from './support.js';

const FRIENDS = ['deniz', 'maria', 'james'];
const FOLLOWERS = ['deniz', 'maria', 'sofia', 'lukas', 'omar', 'owner'];

const POSTS = [
  {
    login: 'omar',
    hoursAgo: 120,
    city: 'istanbul',
    images: ['shop-bazaar'],
    text: 'Three hours in the Grand Bazaar, four glasses of tea and one lamp I did not plan to buy.',
    likes: ['james', 'elif'],
  },
  {
    login: 'sofia',
    hoursAgo: 96,
    city: 'izmir',
    images: ['izmir'],
    text: 'One year in İzmir today. I still stop at the clock tower on my way to the ferry.',
    likes: ['member', 'lukas', 'maria'],
  },
  {
    login: 'member',
    hoursAgo: 70,
    city: 'nevsehir',
    images: ['nevsehir', 'hotel-boutique'],
    text: 'Up at five for this, and I would do it again tomorrow.',
    likes: ['deniz', 'maria', 'james', 'sofia'],
    comments: [
      ['maria', 'Which valley is this? Saving it for April.'],
      ['member', 'Love Valley. Bring gloves, it is freezing before sunrise.'],
    ],
  },
  {
    login: 'james',
    hoursAgo: 44,
    city: 'istanbul',
    audience: 'friends',
    text: 'My residence card arrived in the post this morning. Tea is on me in Moda on Saturday.',
    likes: ['member'],
    comments: [['member', 'Congratulations! I will be there.']],
  },
  {
    login: 'maria',
    hoursAgo: 26,
    city: 'denizli',
    images: ['denizli', 'side-apollo-temple', 'duden-waterfalls'],
    text: 'A weekend on the road: Pamukkale at sunset, then home along the coast.',
    likes: ['deniz', 'kemal', 'sofia'],
  },
  {
    login: 'deniz',
    hoursAgo: 2,
    city: 'mugla',
    images: ['mugla'],
    text: 'Take the first flight of the morning: no wind, no queue, and the lagoon to yourself.',
    likes: ['member', 'maria', 'james', 'lukas', 'sofia', 'omar', 'elif'],
    comments: [
      ['lukas', 'You flew right over my house.'],
      ['maria', 'Adding this to my list for May.'],
    ],
  },
];

async function findUserId(transaction, login) {
  return (await findSampleUser(transaction, login)).id;
}

async function createRelationships(transaction) {
  const getPair = async (login, otherLogin) => ({
    userId: await findUserId(transaction, login),
    otherId: await findUserId(transaction, otherLogin),
  });

  for (const login of FRIENDS) {
    const pair = await getPair('member', login);
    await setFriendship(transaction, pair, 'accepted');
    await openConversation(transaction, { kind: 'friend', userIds: Object.values(pair) });
  }
  for (const login of FOLLOWERS) {
    await setFollowing(transaction, await getPair(login, 'member'), true);
  }
  await setFollowing(transaction, await getPair('member', 'sofia'), true);
  await setFriendship(transaction, await getPair('lukas', 'member'), 'requested');
  await setFriendship(transaction, await getPair('member', 'sofia'), 'requested');

  const blockedUser = await insertUser(transaction, {
    displayName: 'Cheap Transfers 24',
    email: getSampleEmail('transfers'),
  });
  await insertBlock(transaction, {
    blockerId: await findUserId(transaction, 'member'),
    blockedId: blockedUser.id,
  });
}

async function createPost(
  transaction,
  { login, hoursAgo, images = [], likes, comments = [], ...fields },
) {
  const userId = await findUserId(transaction, login);
  const media = [];
  for (const imageName of images) {
    const id = await createSamplePhoto(transaction, userId, imageName);
    media.push(await transaction('media').where({ id }).first('id', 'type', 'width', 'height'));
  }
  const postId = await insertPost(transaction, {
    userId,
    media,
    audience: 'everyone',
    createdAt: addToNow(-hoursAgo, 'hour'),
    ...fields,
  });
  for (const likerLogin of likes) {
    await setPostLike(
      transaction,
      { postId, userId: await findUserId(transaction, likerLogin) },
      true,
    );
  }
  for (const [authorLogin, text] of comments) {
    await insertComment(transaction, {
      postId,
      text,
      userId: await findUserId(transaction, authorLogin),
      createdAt: addToNow(1 - hoursAgo, 'hour'),
    });
  }
}

export async function createSamples(transaction) {
  await createRelationships(transaction);
  for (const post of POSTS) {
    await createPost(transaction, post);
  }
}
