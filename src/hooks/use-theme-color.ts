import { useCSSVariable } from 'uniwind';

/** The colours of global.css that a component can take as a value, where no class name applies. */
export const THEME_COLORS = [
  'background',
  'card',
  'foreground',
  'muted-foreground',
  'border',
  'input',
  'primary',
  'primary-foreground',
  'primary-container',
  'accent',
  'accent-foreground',
  'destructive',
  'night',
  'night-foreground',
  'scrim',
] as const;
export type ThemeColor = (typeof THEME_COLORS)[number];

export function useThemeColor(color: ThemeColor): string {
  return String(useCSSVariable(`--color-${color}`));
}
