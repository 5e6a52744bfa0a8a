import type { ThemeColor } from '@/hooks/use-theme-color';

export type Tone = 'primary' | 'accent' | 'destructive';

type ToneStyle = { containerClassName: string; textClassName: string; iconColor: ThemeColor };

/** A tinted container and the content colour that contrasts with it. */
export const TONES: Record<Tone, ToneStyle> = {
  primary: {
    containerClassName: 'bg-primary-container',
    textClassName: 'text-primary',
    iconColor: 'primary',
  },
  accent: {
    containerClassName: 'bg-accent-container',
    textClassName: 'text-accent-foreground',
    iconColor: 'accent-foreground',
  },
  destructive: {
    containerClassName: 'bg-destructive-container',
    textClassName: 'text-destructive',
    iconColor: 'destructive',
  },
};
