import { client } from './client';

// `resource` is articles, events, channels, banners or providers, whose operations have one shape.

export function listEditorItems(resource, params) {
  return client.get(`/moderation/${resource}`, { params });
}

export function getEditorItem(resource, itemId) {
  return client.get(`/moderation/${resource}/${itemId}`);
}

/** Without `itemId`, the item is created. */
export function saveEditorItem(resource, itemId, fields) {
  return itemId
    ? client.put(`/moderation/${resource}/${itemId}`, fields)
    : client.post(`/moderation/${resource}`, fields);
}

export function deleteEditorItem(resource, itemId) {
  return client.delete(`/moderation/${resource}/${itemId}`);
}
