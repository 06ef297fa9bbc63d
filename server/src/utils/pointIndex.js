import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Indexes items that have `lat` and `lng`, and returns a function that finds the nearest one. */
export function createNearestFinder(items) {
  const index = new KDBush(items.length);
  items.forEach(({ lat, lng }) => index.add(lng, lat));
  index.finish();

  return function findNearestItem({ lat, lng }, { maxKilometers, isAccepted = () => true } = {}) {
    const [itemIndex] = around(index, lng, lat, 1, maxKilometers, (candidateIndex) =>
      isAccepted(items[candidateIndex]),
    );
    return items[itemIndex];
  };
}
