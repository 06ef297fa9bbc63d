import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { MapBackground } from './MapBackground';
import { fitCamera, getVisibleRegion, LATITUDE_STRETCH, projectPoint } from './mapProjection';

const SETTLE_MS = 150;
const MAX_SPAN_DEGREES = 25;

function Marker({ marker, position }) {
  const style = {
    position: 'absolute',
    ...position,
    transform: 'translate(-50%, -50%)',
    padding: 0,
    border: 0,
    background: 'none',
  };
  if (!marker.onPress) {
    return (
      <div role="img" aria-label={marker.label} style={{ ...style, pointerEvents: 'none' }}>
        {marker.element}
      </div>
    );
  }
  return (
    <button aria-label={marker.label} style={style} onClick={marker.onPress}>
      {marker.element}
    </button>
  );
}

/** A stand-in for src/device/MapView. Drag to pan, and scroll to zoom. */
export function MapView({
  ref,
  initialRegion,
  markers = [],
  isInteractive = true,
  onRegionChange,
  onPress,
  style,
}) {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState(null);
  const camera = size && fitCamera(region, size);
  const reportRegion = useEffectEvent(
    () => camera && onRegionChange?.(getVisibleRegion(camera, size)),
  );

  useImperativeHandle(ref, () => ({ showRegion: setRegion }), []);

  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [region, size]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A map on a hidden screen has no size.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function panMap({ buttons, movementX, movementY }) {
    if (buttons === 1) {
      setRegion((current) => ({
        ...current,
        lat: current.lat + movementY / (camera.scale * LATITUDE_STRETCH),
        lng: current.lng - movementX / camera.scale,
      }));
    }
  }

  function zoomMap({ deltaY }) {
    const factor = Math.min(2 ** (deltaY / 300), MAX_SPAN_DEGREES / region.lngDelta);
    setRegion({
      ...region,
      latDelta: region.latDelta * factor,
      lngDelta: region.lngDelta * factor,
    });
  }

  const gestures = isInteractive && {
    onPointerMove: panMap,
    onWheel: zoomMap,
    onClick: () => onPress?.(),
  };
  return (
    <View style={[{ overflow: 'clip' }, style]} onLayout={handleLayout}>
      {camera && (
        <>
          <div
            data-testid="map"
            style={{ flex: 1, touchAction: 'none', userSelect: 'none' }}
            {...gestures}
          >
            <MapBackground camera={camera} size={size} />
          </div>
          {markers.map((marker) => (
            <Marker
              key={marker.key}
              marker={marker}
              position={projectPoint(marker, camera, size)}
            />
          ))}
        </>
      )}
    </View>
  );
}
