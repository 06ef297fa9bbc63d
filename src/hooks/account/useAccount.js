import { useMutation, useQuery } from '@tanstack/react-query';
import * as accountApi from '../../api/account';
import { useDevice } from '../../contexts/DeviceContext';
import { sendPendingStops, stopAllShares } from '../../services/locationSharing';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { clearSession, startSession } from '../../services/sessionService';
import { updateCurrentUser } from '../../stores/sessionStore';

// The verification forms show their errors inline.
const SILENT = { meta: { isSilent: true } };

export function useServerConfig() {
  return useQuery({ queryKey: ['config'], queryFn: accountApi.getServerConfig, ...OFFLINE_QUERY });
}

/** Returns the kinds of contact to which the server can send a code. */
export function useContactTypes() {
  const { data } = useServerConfig();
  return data?.senders.includes('sms') ? ['phone', 'email'] : ['email'];
}

export function useRequestCode() {
  return useMutation({ mutationFn: accountApi.requestCode, ...SILENT });
}

export function useSignIn() {
  const device = useDevice();
  return useMutation({
    mutationFn: accountApi.verifyCode,
    onSuccess: (session) => startSession(device, session),
    ...SILENT,
  });
}

async function endServerSession() {
  stopAllShares();
  await sendPendingStops();
  await accountApi.revokeSession();
}

export function useSignOut() {
  const device = useDevice();
  return useMutation({
    mutationFn: endServerSession,
    onSuccess: () => clearSession(device),
  });
}

/** The account may have been completed on another device, or prepared by `moderator:add`. */
async function discardEmptyAccount() {
  const { displayName, role } = await accountApi.getAccount();
  const isEmpty = displayName === '' && role === 'member';
  await (isEmpty ? accountApi.deleteAccount() : accountApi.revokeSession());
}

/** Undoes a first sign-in, so that its contact can be added to the user's existing account. */
export function useCancelSignUp() {
  const device = useDevice();
  return useMutation({ mutationFn: discardEmptyAccount, onSuccess: () => clearSession(device) });
}

export function useAddContact() {
  return useMutation({
    mutationFn: accountApi.addContact,
    onSuccess: updateCurrentUser,
    meta: { ...SILENT.meta, invalidates: ['notificationSettings'] },
  });
}

export function useUpdateAccount() {
  return useMutation({
    mutationFn: accountApi.updateAccount,
    onSuccess: updateCurrentUser,
    meta: { invalidates: ['account', 'tips', 'home', 'posts'] },
  });
}

export function useExportAccount() {
  const { files } = useDevice();
  async function shareExport() {
    const text = JSON.stringify(await accountApi.exportAccount(), null, 2);
    await files.shareTextFile({
      fileName: 'turkuaz-data.json',
      text,
      mimeType: 'application/json',
    });
  }
  return useMutation({ mutationFn: shareExport });
}

export function useDeleteAccount({ onDeleted }) {
  const device = useDevice();
  return useMutation({
    mutationFn: accountApi.deleteAccount,
    async onSuccess() {
      onDeleted();
      await clearSession(device);
    },
  });
}
