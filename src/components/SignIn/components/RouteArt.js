import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { mapColors, colors, radius } from '../../../styles/theme.js';

const STREETS =
  'M0 38H560M0 112H560M70 0V150M150 0V150M236 0V150M330 38V150M404 0V150M490 0V150M236 75H404';
const ROUTE =
  'M0 112H138Q150 112 150 100V50Q150 38 162 38H318Q330 38 330 50V100Q330 112 342 112H560';
const STOPS = [
  [150, 80],
  [330, 76],
  [404, 112],
];

/** A bus on its route, as the live map draws one. */
const RouteArt = () => (
  <View aria-hidden style={styles.frame}>
    <Svg width="100%" height="100%" viewBox="0 0 560 150" preserveAspectRatio="xMidYMid slice">
      <Rect width={560} height={150} fill={mapColors.land} />
      <Rect x={164} y={52} width={60} height={48} rx={8} fill={mapColors.park} />
      <Path d="M372 0Q384 52 430 62T560 88V0Z" fill={mapColors.water} />
      <Path d={STREETS} stroke={colors.surface} strokeWidth={9} fill="none" />
      <Path d={ROUTE} stroke={colors.gold} strokeWidth={9} fill="none" />
      {STOPS.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={9}
          fill={colors.surface}
          stroke={mapColors.stopRing}
          strokeWidth={4}
        />
      ))}
      <Circle cx={262} cy={38} r={18} fill={colors.text} stroke={colors.surface} strokeWidth={3} />
      <Path
        d="M259 30l8 8-8 8"
        stroke={colors.inverse}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: { height: 150, borderRadius: radius.lg, overflow: 'hidden' },
});

export default RouteArt;
