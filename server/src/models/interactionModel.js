/** @typedef {{ userId?: string, actorId?: string, type?: string, link: string }} Interaction */

/** @param {Interaction} interaction */
export async function hasNotification(connection, interaction) {
  return Boolean(await connection('notifications').where(interaction).first('id'));
}

/** @param {Interaction} interaction */
export function deleteNotifications(connection, interaction) {
  return connection('notifications').where(interaction).delete();
}
