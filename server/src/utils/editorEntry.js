const ACTIONS_BY_METHOD = { POST: 'create', PUT: 'update', DELETE: 'delete' };

/** Returns the moderation log entry for an editor's request. */
export function getEditorEntry({ user, method, params }, targetType) {
  return {
    moderatorId: user.id,
    action: ACTIONS_BY_METHOD[method],
    targetType,
    targetId: params.id,
  };
}
