import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { buildAccount } from '../../support/factories';
import { buildProvider, buildReminder } from '../../support/guideFactories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderBills({ path = '/bills', responses } = {}) {
  return renderApp({
    path,
    user: buildAccount(),
    responses: {
      'GET /bills/providers': buildPage([buildProvider()]),
      'GET /bills/reminders': { items: [buildReminder()] },
      'PUT /bills/reminders/60': null,
      ...responses,
    },
  });
}

describe('bills', () => {
  it('says when a row opens e-Devlet', async () => {
    await renderBills({
      responses: { 'GET /bills/providers': buildPage([buildProvider({ linkType: 'eDevlet' })]) },
    });

    expect(await screen.findByText(/Opens e-Devlet/)).toBeOnTheScreen();
  });

  it('copies the subscriber number without spaces', async () => {
    await renderBills();

    await pressButton('Copy subscriber number');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('20418');
  });

  it('schedules notifications for the reminders', async () => {
    const { adapters } = await renderBills();

    await waitFor(() =>
      expect(adapters.notifications.replaceSchedule).toHaveBeenCalledWith(
        expect.arrayContaining([
          expect.objectContaining({ title: 'Mavi Gaz · Gas', body: 'Due in 3 days' }),
        ]),
      ),
    );
  });

  it('opens the provider from a reminder', async () => {
    await renderBills();

    await pressButton('Copy number and pay');

    expect(await screen.findByRole('heading', { name: 'pay.gas.example' })).toBeOnTheScreen();
  });

  it('schedules the reminders of a member who signs in', async () => {
    const { adapters } = await renderApp({
      responses: { 'GET /bills/reminders': { items: [buildReminder()] } },
    });

    await act(async () => useSessionStore.setState({ user: buildAccount() }));

    await waitFor(() => expect(adapters.notifications.replaceSchedule).toHaveBeenCalled());
  });

  it('refuses due day 29', async () => {
    await renderBills({ path: '/bills/reminder' });

    await typeText('Due day of the month', '29');
    await pressButton('Save');

    expect(await screen.findByText('Enter a day from 1 to 28.')).toBeOnTheScreen();
  });

  it('explains a denied notification permission after saving', async () => {
    const { adapters } = await renderBills();
    adapters.notifications.requestPermission.mockResolvedValue(false);

    await pressButton('More options');
    await pressButton('Edit');
    await pressButton('Save');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('opens the provider of a reminder from another city', async () => {
    const providers = [buildProvider({ city: 'izmir' })];
    await renderBills({
      responses: {
        'GET /bills/providers': ({ params }) => buildPage(params.city ? [] : providers),
      },
    });

    expect(await screen.findByText('Copy number and pay')).toBeOnTheScreen();
  });

  it('finds the provider of a name that was typed without Turkish letters', async () => {
    await renderBills({
      responses: {
        'GET /bills/providers': buildPage([buildProvider({ name: 'İGDAŞ' })]),
        'GET /bills/reminders': { items: [buildReminder({ providerName: 'igdas' })] },
      },
    });

    expect(await screen.findByText('Copy number and pay')).toBeOnTheScreen();
  });
});
