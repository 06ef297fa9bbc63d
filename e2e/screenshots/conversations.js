import { findSampleUser } from '../../server/dev/samples/support.js';
import { db } from '../../server/src/db.js';
import { findConversationId } from '../../server/src/models/conversationModel.js';

/** Finds the conversation of the sample login `member` with `peerLogin`. */
export async function findSampleConversationId(kind, peerLogin) {
  const users = [await findSampleUser(db, 'member'), await findSampleUser(db, peerLogin)];
  return findConversationId(
    db,
    users.map(({ id }) => id),
    { kind },
  );
}
