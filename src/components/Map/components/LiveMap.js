import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MapCanvas from './MapCanvas.js';
import RideSheet from './RideSheet.js';
import { positionAtom } from '../../../state/atoms/tracking.js';
import { mapColors } from '../../../styles/theme.js';

/** The map with its sheet. The map waits to be measured, so that it opens already framed. */
const LiveMap = ({ ride, top }) => {
  const latest = useAtomValue(positionAtom(ride.id));
  const position = ride.state === 'active' ? latest : null;
  const [{ width, height }, setSize] = useState({});
  const [bottom, setBottom] = useState(0);
  const frame = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);

  // A screen that another one covers measures nothing on the web.
  const measured =
    (keep) =>
    ({ nativeEvent: { layout } }) =>
      layout.height > 0 && keep(layout);

  return (
    <View onLayout={measured(setSize)} style={styles.ground}>
      {Object.values(frame).every(Boolean) && <MapCanvas {...{ ride, position, frame }} />}
      <RideSheet
        ride={ride}
        position={position}
        onLayout={measured((sheet) => setBottom(sheet.height))}
      />
    </View>
  );
};

LiveMap.propTypes = { ride: PropTypes.object.isRequired, top: PropTypes.number.isRequired };

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: mapColors.land } });

export default LiveMap;
