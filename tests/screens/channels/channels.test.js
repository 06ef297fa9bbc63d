import { act, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { closeRadio } from '../../../src/services/radioService';
import { buildChannel } from '../../support/guideFactories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

describe('channels', () => {
  afterEach(() => act(closeRadio));

  async function openChannel(fields) {
    const channel = buildChannel(fields);
    const app = await renderApp({
      path: '/channels',
      responses: { 'GET /channels': buildPage([channel]), 'GET /channels/50': channel },
    });
    await pressButton(/Radyo Mavi/);
    return app;
  }

  it('controls the radio from another screen', async () => {
    const { adapters } = await openChannel();
    const stopStream = adapters.radio.playStream.mock.results[0].value;
    await pressButton('Back');
    expect(stopStream).not.toHaveBeenCalled();

    await pressButton('Pause');

    expect(stopStream).toHaveBeenCalled();
  });

  it('opens the official page of a channel with no stream', async () => {
    await openChannel({ streamUrl: null });

    expect(await screen.findByRole('heading', { name: 'channel.example' })).toBeOnTheScreen();
  });

  it('offers the official page when a TV stream fails', async () => {
    await openChannel({ kind: 'tv' });
    await screen.findByText('Other channels');
    const [[, handleStatus]] = createVideoPlayer.mock.results.at(-1).value.addListener.mock.calls;

    act(() => handleStatus({ status: 'error' }));

    expect(screen.getByText('This stream isn’t available')).toBeOnTheScreen();
    expect(screen.getByText('Open the official page')).toBeOnTheScreen();
  });

  it('offers the official page when a linked channel has no stream', async () => {
    await renderApp({
      path: '/channels/50',
      responses: { 'GET /channels/50': buildChannel({ kind: 'tv', streamUrl: null }) },
    });

    expect(await screen.findByText('Open the official page')).toBeOnTheScreen();
  });
});
