const METERS_PER_DEGREE = 111_195;

const TURKEY_BOUNDS = { south: 35.8, west: 25.6, north: 42.2, east: 44.9 };

export function isInTurkey({ lat, lng }) {
  const { south, west, north, east } = TURKEY_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function getLongitudeScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular distance. Within 100 km in Turkey, the error is below 0.5%. */
export function getDistanceMeters(origin, point) {
  const eastDegrees = (point.lng - origin.lng) * getLongitudeScale(origin.lat);
  return Math.round(Math.hypot(point.lat - origin.lat, eastDegrees) * METERS_PER_DEGREE);
}

/** Returns `getDistanceMeters` as an SQL expression over the columns `lat` and `lng`. */
export function buildDistanceSql(connection, origin) {
  return connection.raw('ROUND(SQRT(POW(lat - ?, 2) + POW((lng - ?) * ?, 2)) * ?)', [
    origin.lat,
    origin.lng,
    getLongitudeScale(origin.lat),
    METERS_PER_DEGREE,
  ]);
}

export function getBoundsAround({ lat, lng }, radiusMeters) {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lngDelta = latDelta / getLongitudeScale(lat);
  return {
    south: lat - latDelta,
    west: lng - lngDelta,
    north: lat + latDelta,
    east: lng + lngDelta,
  };
}

/** Knex modifier that keeps the rows whose `lat` and `lng` are inside `bounds`. */
export function filterByBounds(query, { south, west, north, east }) {
  query.whereRaw('lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?', [south, north, west, east]);
}
