import { createContext, type ReactElement, type ReactNode, use } from 'react';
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

const VARIABLE_NAMES = THEME_COLORS.map((color) => `--color-${color}`);

/** The current value of each entry of THEME_COLORS. */
const ThemeColorContext = createContext<readonly (string | number | undefined)[]>([]);

/** Resolves the colours once for each theme, rather than on every render of every icon. */
export function ThemeColorProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeColorContext value={useCSSVariable(VARIABLE_NAMES)}>{children}</ThemeColorContext>;
}

export function useThemeColor(color: ThemeColor): string {
  return String(use(ThemeColorContext)[THEME_COLORS.indexOf(color)]);
}
