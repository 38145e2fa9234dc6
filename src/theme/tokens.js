export const SPACE = Object.freeze({
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
});
export const RADIUS = Object.freeze({ tile: 16, card: 20, dialog: 24, panel: 32, pill: 999 });
export const SIZE = Object.freeze({ touchTarget: 44, control: 52, panelEdge: 2.5 });
export const GOLD_GLOW = '0 4px 12px rgba(212, 175, 55, 0.3)';
export const PANEL_GLOW = '0 0 14px rgba(212, 175, 55, 0.45)';
export const PRESS_SPRING = Object.freeze({ damping: 25, stiffness: 300, mass: 1 });

export const TYPOGRAPHY = Object.freeze({
  hero: { fontSize: 34, fontWeight: '700' },
  title: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '700' },
  price: { fontSize: 20, fontWeight: '900' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  smallStrong: { fontSize: 14, fontWeight: '700' },
  small: { fontSize: 14 },
  caption: { fontSize: 12 },
  badge: { fontSize: 12, fontWeight: '700' },
  label: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  tab: { fontSize: 10, fontWeight: '500', letterSpacing: -0.2 },
});
