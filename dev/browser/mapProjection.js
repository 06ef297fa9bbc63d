// An equirectangular projection with the proportions of Turkey's middle latitude.
// A camera is `{ lat, lng, scale }`, where `scale` is pixels per degree of longitude.
export const LATITUDE_STRETCH = 1 / Math.cos((39 * Math.PI) / 180);

export function fitCamera({ lat, lng, latDelta, lngDelta }, { width, height }) {
  return { lat, lng, scale: Math.min(width / lngDelta, height / (latDelta * LATITUDE_STRETCH)) };
}

export function getVisibleRegion({ lat, lng, scale }, { width, height }) {
  return { lat, lng, lngDelta: width / scale, latDelta: height / (scale * LATITUDE_STRETCH) };
}

export function projectPoint({ lat, lng }, camera, { width, height }) {
  return {
    left: width / 2 + (lng - camera.lng) * camera.scale,
    top: height / 2 - (lat - camera.lat) * camera.scale * LATITUDE_STRETCH,
  };
}
