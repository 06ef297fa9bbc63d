const EARTH_RADIUS_METERS = 6_371_000;

/** The width of the map in degrees at each scale. */
export const MAP_SPANS = { city: 0.09, district: 0.05, neighborhood: 0.02, street: 0.008 };

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance, since the user may be anywhere in the world. */
export function getDistanceMeters(origin, point) {
  const [originLat, pointLat] = [origin.lat, point.lat].map(convertToRadians);
  const haversine =
    Math.sin((pointLat - originLat) / 2) ** 2 +
    Math.cos(originLat) *
      Math.cos(pointLat) *
      Math.sin(convertToRadians(point.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function createRegion({ lat, lng }, span) {
  return { lat, lng, latDelta: span, lngDelta: span };
}

/** Returns a region around `points` that is `marginFactor` times as large as their bounds. */
export function fitRegion(points, marginFactor) {
  function fitRange(values) {
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    const span = Math.max((maximum - minimum) * marginFactor, MAP_SPANS.street);
    return [(minimum + maximum) / 2, span];
  }

  const [lat, latDelta] = fitRange(points.map((point) => point.lat));
  const [lng, lngDelta] = fitRange(points.map((point) => point.lng));
  return { lat, lng, latDelta, lngDelta };
}

export function getRegionBounds({ lat, lng, latDelta, lngDelta }) {
  return {
    south: Math.max(lat - latDelta / 2, -90),
    north: Math.min(lat + latDelta / 2, 90),
    west: Math.max(lng - lngDelta / 2, -180),
    east: Math.min(lng + lngDelta / 2, 180),
  };
}

export function getAreaRegion(area) {
  const isLargeArea = area.kind === 'city' || area.kind === 'region';
  return createRegion(area, isLargeArea ? MAP_SPANS.city : MAP_SPANS.district);
}
