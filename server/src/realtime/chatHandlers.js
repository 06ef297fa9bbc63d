export function registerChatHandlers(_socket) {}
