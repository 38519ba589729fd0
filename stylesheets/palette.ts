/** The only colour literals. Text colours reach 4.5:1 on page, panel and their own banner. */
const both = {
  brand: '#3fb9f2',
  onBrand: '#042636',
  brandPale: '#d5effb',
  chartShallow: '#ebf6fb',
  chartDeep: '#88cee8',
  chartOutline: '#042636',
  chartBar: '#5dc0ee',
  scrim: '#000000',
  onScrim: '#ffffff',
  clear: 'transparent',
};

export const light = {
  ...both,
  page: '#ffffff',
  panel: '#eaf3f7',
  text: '#111111',
  accent: '#0b74a5',
  muted: '#6c6c6c',
  hairline: '#c9d3d8',
  outline: '#7d8b92',
  success: '#017d3f',
  successBanner: '#e3f6ec',
  caution: '#8f5a00',
  cautionBanner: '#fff3d6',
  danger: '#c80000',
  dangerBanner: '#fde8e8',
};

export type Palette = typeof light;

export const dark: Palette = {
  ...both,
  page: '#090909',
  panel: '#14232b',
  text: '#f2f2f2',
  accent: '#39ade2',
  muted: '#9a9a9a',
  hairline: '#2c3a41',
  outline: '#6b7c85',
  success: '#01b85c',
  successBanner: '#07291a',
  caution: '#ffb020',
  cautionBanner: '#2e2206',
  danger: '#ff6b6b',
  dangerBanner: '#331111',
};
