import { useId } from 'react';
import { useIsDarkMode } from '../../src/theme';
import { labels, seaRings } from './mapData.json';
import { LATITUDE_STRETCH, projectPoint } from './mapProjection';

const SEA_PATH = seaRings.map((ring) => `M${ring.join('L')}Z`).join('');
// The range of camera scales in which each kind of place is labelled.
const LABEL_SCALES = { city: [60, 2000], district: [2000, Infinity], quarter: [9000, Infinity] };
const GRID_SIZE = 64;
const PALETTES = {
  light: { land: '#F1EFE6', grid: '#FBFAF5', sea: '#B2DFE8', text: '#5B6B6A' },
  dark: { land: '#1C2826', grid: '#243230', sea: '#0E3A44', text: '#9DB0AE' },
};

/** Draws the coastline, place names, and a grid that shows movement inland. */
export function MapBackground({ camera, size }) {
  const gridId = useId();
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
      <pattern
        id={gridId}
        x={origin.left}
        y={origin.top}
        width={GRID_SIZE}
        height={GRID_SIZE}
        patternUnits="userSpaceOnUse"
      >
        <rect width={GRID_SIZE} height={GRID_SIZE} fill="none" stroke={palette.grid} />
      </pattern>
      <rect {...size} fill={`url(#${gridId})`} />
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
