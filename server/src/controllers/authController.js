import { serializeAccount } from '../serializers/userSerializer.js';
import { signIn } from '../services/accountService.js';
import { revokeSession } from '../services/sessionService.js';
import { RESEND_DELAY_SECONDS, sendCode } from '../services/verificationService.js';
import { normalizeContact } from '../utils/contacts.js';

export async function requestCode(request, response) {
  const contact = normalizeContact(request.body);
  await sendCode({ contact, ipAddress: request.ip, language: request.language });
  response.json({ contact: contact.value, resendAfterSeconds: RESEND_DELAY_SECONDS });
}

export async function verifyCode(request, response) {
  const { token, user } = await signIn({
    contact: normalizeContact(request.body),
    code: request.body.code,
    language: request.language,
  });
  response.json({ token, user: serializeAccount(user) });
}

export async function signOut(request, response) {
  await revokeSession({ sessionId: request.user.sessionId, userId: request.user.id });
  response.status(204).end();
}
