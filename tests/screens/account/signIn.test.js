import { screen, waitFor } from '@testing-library/react-native';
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

  it('disables resending during the countdown', async () => {
    await requestCode();

    expect(await screen.findByRole('button', { name: /New code in \d+ s/ })).toBeDisabled();
  });

  it('keeps the input if the server is unreachable', async () => {
    await requestCode({ 'POST /auth/request': NETWORK_FAILURE });

    await screen.findByText(/We can’t reach Turkuaz/);

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0532 000 11 22');
  });

  it('offers only e-mail if the server has no SMS sender', async () => {
    await renderApp({ path: '/sign-in', responses: { 'GET /config': { senders: ['email'] } } });

    await screen.findByLabelText('E-mail address');

    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });
});

describe('session', () => {
  it('becomes a guest when the server has revoked the token', async () => {
    await renderApp({
      path: '/profile',
      user: buildAccount(),
      responses: { 'GET /me': buildRefusal(401, 'Sign in.') },
    });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('lets a guest change the language', async () => {
    await renderApp({ path: '/preferences' });

    await pressButton('Türkçe', 'radio');

    expect(await screen.findByText('Dil ve görünüm')).toBeOnTheScreen();
  });
});
