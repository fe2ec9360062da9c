// tailwind.config.cjs turns these tokens into class names such as `bg-card` and `font-strong`.

const light = {
  page: '#FFF7FB',
  card: '#FFFFFF',
  raised: '#FFF0F7',
  content: '#2A1220',
  quiet: '#6B4A5C',
  line: '#F3D9E7',
  /** Icons and rings. */
  accent: '#EC4899',
  /** Accent-colored text, which needs more contrast than an icon. */
  link: '#BE185D',
  /** Behind white text. */
  fill: '#BE185D',
  violet: '#6D28D9',
  danger: '#BA1A1A',
};

const dark: Palette = {
  page: '#1A0E1B',
  card: '#241328',
  raised: '#381F38',
  content: '#FDF2F8',
  quiet: '#C9A9BA',
  line: '#4A2C42',
  accent: '#FF5CA0',
  link: '#FF5CA0',
  fill: '#DB2777',
  violet: '#C084FC',
  danger: '#FF9B9B',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export const PALETTES = { light, dark };

export const FONT_FAMILIES = {
  regular: 'BeVietnamPro_400Regular',
  strong: 'BeVietnamPro_600SemiBold',
};
