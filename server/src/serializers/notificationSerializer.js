import { translateText } from '../i18n.js';

export function serializeNotification(row, language) {
  const params = JSON.parse(row.params);
  return {
    id: row.id,
    topic: row.topic,
    type: row.type,
    title: translateText(language, `notifications.${row.type}.title`, params),
    body: translateText(language, `notifications.${row.type}.body`, params),
    link: row.link,
    isRead: row.isRead,
    createdAt: row.createdAt,
  };
}
