import { createMemberStore } from './persistedStore';

/** The signed-in account. Its token is kept in the secure store by `sessionService`. */
export const useSessionStore = createMemberStore('session', () => ({ user: null }));

/** An account counts as a member once its first-time profile step has set a display name. */
function selectMember({ user }) {
  return user?.displayName ? user : null;
}

/** @returns {import('../api/schema').components['schemas']['Account'] | null} Null for a guest. */
export function useMember() {
  return useSessionStore(selectMember);
}

export function getMember() {
  return selectMember(useSessionStore.getState());
}

/** Stores a newer copy of the signed-in account. A response that outlived its session is ignored. */
export function updateCurrentUser(user) {
  useSessionStore.setState((state) => (state.user?.id === user.id ? { user } : state));
}
