import type { FontId } from '@quipstash/core/models/draft';

export type CaptionFamily =
  | 'Anton_400Regular'
  | 'Oswald_700Bold'
  | 'BeVietnamPro_600SemiBold'
  | 'RobotoSlab_700Bold'
  | 'Pacifico_400Regular'
  | 'RobotoMono_700Bold';

export interface CaptionFont {
  label: string;
  /** The font's own family, then a similar one for the letters that it lacks. */
  families: [CaptionFamily, ...CaptionFamily[]];
  /** A multiple of the font size. */
  lineHeight: number;
  isUppercase?: boolean;
  hasGreek?: boolean;
}

export const CAPTION_FONTS: Record<FontId, CaptionFont> = {
  anton: {
    label: 'Anton',
    families: ['Anton_400Regular', 'Oswald_700Bold'],
    lineHeight: 1.2,
    isUppercase: true,
  },
  oswald: { label: 'Oswald', families: ['Oswald_700Bold'], lineHeight: 1.2 },
  clean: { label: 'Clean', families: ['BeVietnamPro_600SemiBold'], lineHeight: 1.2 },
  slab: { label: 'Slab', families: ['RobotoSlab_700Bold'], lineHeight: 1.2, hasGreek: true },
  script: { label: 'Script', families: ['Pacifico_400Regular'], lineHeight: 1.45 },
  mono: { label: 'Mono', families: ['RobotoMono_700Bold'], lineHeight: 1.2, hasGreek: true },
};
