import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { backgroundLocation } from '../../src/device/backgroundLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = defineTask.mock.lastCall;
const locations = [40, 41].map((latitude) => ({ coords: { latitude, longitude: 29 } }));

describe('background location adapter', () => {
  it('starts updates that continue in the background', async () => {
    await backgroundLocation.start({
      title: 'Live location',
      body: 'Sharing',
      onPosition: jest.fn(),
    });

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      {
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Live location' },
      },
    ]);
  });

  it('reports only the newest position of a batch', async () => {
    const onPosition = jest.fn();
    await backgroundLocation.start({ onPosition });

    await runTask({ data: { locations } });

    expect(onPosition.mock.calls).toEqual([[{ lat: 41, lng: 29 }]]);
  });

  it('stops a task that runs without a share', async () => {
    await backgroundLocation.stop();
    Location.stopLocationUpdatesAsync.mockClear();

    await runTask({ data: { locations } });

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  it('keeps updates that start while a stop is pending', async () => {
    await Promise.all([
      backgroundLocation.stop(),
      backgroundLocation.start({ onPosition: jest.fn() }),
    ]);

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
