import polylines from '@mapbox/polyline';
import PropTypes from 'prop-types';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import BusMarker from './BusMarker.js';
import MapControls from './MapControls.js';
import StopMarker from './StopMarker.js';
import TileLayer from './TileLayer.js';
import { useChildColor } from '../../shared/useChildColor.js';
import { useCamera } from '../camera/useCamera.js';
import { useFollowing } from '../camera/useFollowing.js';
import { useMapGestures } from '../camera/useMapGestures.js';
import { useWheelZoom } from '../camera/useWheelZoom';
import { cameraFor } from '../geometry/framing.js';
import { project } from '../geometry/mercator.js';

/** The map itself. It keeps the bus in sight with where the child is going next. */
const MapCanvas = ({ ride, position, frame }) => {
  const { t } = useTranslation();
  const color = useChildColor(ride.childId);
  const { polyline } = ride.route;
  const { lat, lng } = ride.stop;
  const line = useMemo(
    () => polylines.decode(polyline).map((point) => project({ lat: point[0], lng: point[1] })),
    [polyline]
  );
  const stop = useMemo(() => project({ lat, lng }), [lat, lng]);
  const isBoundForSchool = ride.direction === 'pickup' && ride.childStatus === 'on_board';
  const subjects = useMemo(
    () => (position ? [project(position), isBoundForSchool ? line.at(-1) : stop] : [...line, stop]),
    [position, isBoundForSchool, line, stop]
  );

  const canvasRef = useRef(null);
  const { camera, view } = useCamera(cameraFor(subjects, frame));
  const { recentre, letGo } = useFollowing(camera, subjects, frame);
  const gestures = useMapGestures(camera, frame, letGo);
  useWheelZoom(canvasRef, camera, letGo);

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          ref={canvasRef}
          testID="map"
          accessible
          role="img"
          aria-label={t('map.picture', { bus: ride.vehicleNumber, stop: ride.stop.name })}
          style={styles.map}>
          <View aria-hidden style={styles.middle}>
            <TileLayer key={view.zoom} {...{ camera, view, frame, line, stop, color }} />
            <StopMarker camera={camera} place={stop} />
            {position && <BusMarker camera={camera} position={position} />}
          </View>
        </View>
      </GestureDetector>
      <MapControls bottom={frame.bottom} onRecentre={recentre} />
    </>
  );
};

MapCanvas.propTypes = {
  ride: PropTypes.object.isRequired,
  position: PropTypes.object,
  frame: PropTypes.object.isRequired,
};

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  middle: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});

export default MapCanvas;
