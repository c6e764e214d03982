const darkMapColors = {
  land: '#1a2234',
  building: '#202a3f',
  park: '#17372f',
  water: '#0b1a36',
  street: '#2c384f',
  avenue: '#3f4e69',
  label: '#94a3b8',
  /** For telling several routes on one map apart. */
  routes: ['#22d3ee', '#fbbf24', '#a78bfa', '#34d399', '#f472b6', '#60a5fa', '#fb923c', '#a3e635'],
};
export type MapColors = typeof darkMapColors;

const lightMapColors: MapColors = {
  land: '#e6ebf2',
  building: '#dbe2ec',
  park: '#c3e3cf',
  water: '#b1d3f0',
  street: '#f8fafc',
  avenue: '#ffffff',
  label: '#475569',
  routes: ['#0e7490', '#b45309', '#6d28d9', '#047857', '#be185d', '#1d4ed8', '#c2410c', '#4d7c0f'],
};

export const mapColors = { dark: darkMapColors, light: lightMapColors };
