import { useIsDarkMode } from '../../src/theme';
import { labels, seaRings } from './mapData.json';
import { LATITUDE_STRETCH, projectPoint } from './mapProjection';

const SEA_PATH = seaRings.map((ring) => `M${ring.join('L')}Z`).join('');
// The range of camera scales in which each kind of place is labelled.
const LABEL_SCALES = { city: [60, 900], district: [900, Infinity], quarter: [9000, Infinity] };
const PALETTES = {
  light: { land: '#F1EFE6', sea: '#B2DFE8', text: '#5B6B6A' },
  dark: { land: '#1C2826', sea: '#0E3A44', text: '#9DB0AE' },
};

/** Draws the coastline and place names. */
export function MapBackground({ camera, size }) {
  const palette = useIsDarkMode() ? PALETTES.dark : PALETTES.light;
  const origin = projectPoint({ lat: 0, lng: 0 }, camera, size);
  const visibleLabels = labels
    .filter(
      ([kind]) => camera.scale >= LABEL_SCALES[kind][0] && camera.scale < LABEL_SCALES[kind][1],
    )
    .map(([, name, lat, lng]) => ({ name, ...projectPoint({ lat, lng }, camera, size) }))
    .filter(({ left, top }) => left > 0 && left < size.width && top > 0 && top < size.height);

  return (
    <svg aria-hidden {...size} style={{ position: 'absolute', inset: 0, background: palette.land }}>
      <path
        d={SEA_PATH}
        fill={palette.sea}
        fillRule="evenodd"
        transform={`translate(${origin.left} ${origin.top}) scale(${camera.scale} ${-camera.scale * LATITUDE_STRETCH})`}
      />
      {visibleLabels.map(({ name, left, top }) => (
        <text
          key={`${name}${left}`}
          x={left}
          y={top}
          textAnchor="middle"
          fill={palette.text}
          style={{ font: '12px Manrope_600SemiBold' }}
        >
          {name}
        </text>
      ))}
    </svg>
  );
}
