import { DefaultTheme } from '@react-navigation/native';
import Color from 'color';
import { Platform, StyleSheet } from 'react-native';
import { MD3LightTheme } from 'react-native-paper';

const black = (alpha) => Color('#000').alpha(alpha).string();

export const colors = {
  ground: '#f6f6f6',
  surface: '#ffffff',
  hairline: '#d3d3d3',
  divider: '#e9e9eb',
  outline: '#85858c',
  text: '#1c1b1f',
  muted: '#55555c',
  inverse: '#ffffff',
  gold: '#f1be48',
  goldTint: '#fdf4dc',
  danger: '#b00020',
  dangerTint: '#fdecee',
  warning: '#7a4a00',
  warningTint: '#fdf0d2',
  success: '#17693a',
  successTint: '#e4f4ea',
  info: '#14569c',
  infoTint: '#e6f0fb',
  disabled: '#e4e4e7',
  pressed: black(0.1),
  backdrop: black(0.5),
};

export const tones = {
  neutral: { color: colors.muted, tint: colors.divider },
  info: { color: colors.info, tint: colors.infoTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
};

/** White text reads on each. None is red, which is kept for alarms. */
export const childColors = ['#1273b5', '#6b4fa3', '#00794a', '#a3417f', '#8f5a26', '#0b7480'];

export const mapColors = {
  land: '#e6e8ec',
  wood: '#d2e6d3',
  park: '#b4dfbb',
  sand: '#f3ecd6',
  school: '#f7ebcb',
  water: '#a3c8f5',
  road: '#ffffff',
  roadEdge: '#d3d6dd',
  highway: '#fde9b0',
  highwayEdge: '#ecc873',
  stopRing: '#6f6f76',
  names: {
    place: '#3d5566',
    water: colors.info,
    park: colors.success,
    school: colors.warning,
    street: colors.muted,
  },
};

/** SVG text takes the system's font on a phone, but a serif in a browser. */
export const mapFont = {
  fontWeight: '500',
  ...Platform.select({
    web: { fontFamily: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif' },
  }),
};

/** For a view that moves on every frame: a browser then slides it without painting it again. */
export const movingLayer = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform' } }),
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 20, pill: 25 };
export const sizes = { target: 44, bar: 50, badge: 36, icon: 22, column: 560 };

export const type = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  status: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
});

export const shadows = {
  raised: { boxShadow: `0 1px 3px ${black(0.24)}` },
  card: { boxShadow: `0 1px 2px ${black(0.08)}, 0 2px 10px ${black(0.05)}` },
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, ...shadows.card },
  field: {
    minHeight: sizes.bar,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.text,
    onPrimary: colors.inverse,
    primaryContainer: colors.gold,
    secondaryContainer: colors.goldTint,
    background: colors.ground,
    surface: colors.surface,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.ground, text: colors.text },
};
