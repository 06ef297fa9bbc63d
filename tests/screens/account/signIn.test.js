import { screen, waitFor } from '@testing-library/react-native';
import { useModalStore } from '../../../src/stores/modalStore';
import { buildAccount } from '../../support/factories';
import { buildRefusal, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

async function requestCode(responses) {
  const app = await renderApp({
    path: '/sign-in',
    responses: {
      'POST /auth/request': { contact: '+905320001122', resendAfterSeconds: 60 },
      ...responses,
    },
  });
  await typeText('Phone number', '0532 000 11 22');
  await pressButton('Send code');
  return app;
}

describe('sign-in', () => {
  it('stores the token in the secure store after a code is pasted', async () => {
    const { adapters } = await requestCode({
      'POST /auth/verify': { token: 'new-token', user: buildAccount() },
    });

    await typeText('Six-digit code', '123 456');

    await waitFor(() =>
      expect(adapters.secureStore.setItem).toHaveBeenCalledWith('sessionToken', 'new-token'),
    );
  });

  it('shows a wrong code inline', async () => {
    await requestCode({ 'POST /auth/verify': buildRefusal(422, 'That code isn’t right.') });

    await typeText('Six-digit code', '123456');

    expect(await screen.findByRole('alert')).toHaveTextContent('That code isn’t right.');
  });

  it('replaces a wrong code with one that autofill appends', async () => {
    const { listRequests } = await requestCode({
      'POST /auth/verify': buildRefusal(422, 'That code isn’t right.'),
    });
    await typeText('Six-digit code', '123456');
    await screen.findByRole('alert');

    await typeText('Six-digit code', '123456654321');

    expect(listRequests('POST /auth/verify').at(-1).body.code).toBe('654321');
  });

  it('offers no resending during the countdown', async () => {
    await requestCode();

    await screen.findByText(/New code in \d+ s/);

    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  it('keeps the input if the server is unreachable', async () => {
    await requestCode({ 'POST /auth/request': NETWORK_FAILURE });

    await screen.findByText(/We can’t reach Turkuaz/);

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0532 000 11 22');
  });

  it('closes for a member who opens it by a deep link', async () => {
    await renderApp({ path: '/sign-in', user: buildAccount() });

    expect(await screen.findByRole('button', { name: /^Change city/ })).toBeOnTheScreen();
  });

  it('offers only e-mail if the server has no SMS sender', async () => {
    await renderApp({ path: '/sign-in', responses: { 'GET /config': { senders: ['email'] } } });

    await screen.findByLabelText('E-mail address');

    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });

  it('asks for the earlier code if one was just sent', async () => {
    const refusal = buildRefusal(429, 'We just sent a code.');
    refusal.response.data.error.code = 'codeRecentlySent';

    await requestCode({ 'POST /auth/request': refusal });

    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });
});

describe('cancelling a first sign-in', () => {
  async function cancelSignUp(storedFields) {
    const app = await requestCode({
      'POST /auth/verify': { token: 'new-token', user: buildAccount({ displayName: '' }) },
      'GET /me': buildAccount(storedFields),
      'DELETE /me': null,
      'POST /auth/sign-out': null,
    });
    await typeText('Six-digit code', '123456');
    await pressButton('I already have an account');
    await screen.findByLabelText('Phone number');
    return app;
  }

  it('deletes the empty account', async () => {
    const { listRequests } = await cancelSignUp({ displayName: '' });

    expect(listRequests('DELETE /me')).toHaveLength(1);
  });

  it.each([{ displayName: 'Anna' }, { displayName: '', role: 'moderator' }])(
    'keeps an account that has %j',
    async (storedFields) => {
      const { listRequests } = await cancelSignUp(storedFields);

      expect(listRequests('DELETE /me')).toEqual([]);
    },
  );
});

describe('revoked session', () => {
  function renderRevokedSession() {
    return renderApp({
      path: '/profile',
      user: buildAccount(),
      responses: { 'GET /me': buildRefusal(401, 'Sign in.') },
    });
  }

  it('turns the member into a guest', async () => {
    await renderRevokedSession();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('closes an open sheet', async () => {
    await renderApp({
      user: buildAccount(),
      responses: { 'GET /cities': buildRefusal(401, 'Sign in.') },
    });

    await pressButton(/^Change city/);

    await screen.findByText(/You’ve been signed out/);
    expect(useModalStore.getState().modals).toEqual([]);
  });

  it('tells the member that they were signed out', async () => {
    await renderRevokedSession();

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});
