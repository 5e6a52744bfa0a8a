import type { Language } from '@/domain/preferences';

const DATE_STYLES = {
  /** October 8, 2026 */
  fullDate: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Wednesday, April 7 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Wednesday, April 7, 2027 */
  weekdayFullDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** April 7 */
  monthDay: { month: 'long', day: 'numeric' },
  /** Apr 7 */
  shortMonthDay: { month: 'short', day: 'numeric' },
  month: { month: 'long' },
  monthYear: { year: 'numeric', month: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_STYLES = {
  integer: { maximumFractionDigits: 0 },
  oneDecimal: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  decimal: { maximumFractionDigits: 3 },
} satisfies Record<string, Intl.NumberFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type NumberStyle = keyof typeof NUMBER_STYLES;

export type Formatters = {
  locale: string;
  formatDate: (date: Date, style: DateStyle) => string;
  formatNumber: (value: number, style: NumberStyle) => string;
};

/** Intl neither writes the first day of a month as an ordinal nor keeps "11 h 00" on one line. */
function applyFrenchTypography(text: string, style: DateStyle): string {
  if (style === 'time') return text.replaceAll(' ', '\u00A0');
  return 'day' in DATE_STYLES[style] ? text.replace(/\b1(?=\s)/, '1er') : text;
}

// Constructing an Intl formatter takes milliseconds on Hermes, so each is created once, on first use.
function createFormatters(locale: string): Formatters {
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};
  const numberFormats: Partial<Record<NumberStyle, Intl.NumberFormat>> = {};
  return {
    locale,
    formatDate(date, style) {
      // A format keeps the time zone of its creation, which changes when the user travels.
      const key = `${style} ${date.getTimezoneOffset()}`;
      dateFormats[key] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
      const text = dateFormats[key].format(date);
      return locale === 'fr-CA' ? applyFrenchTypography(text, style) : text;
    },
    formatNumber(value, style) {
      numberFormats[style] ??= new Intl.NumberFormat(locale, NUMBER_STYLES[style]);
      return numberFormats[style].format(value);
    },
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en-CA'),
  fr: createFormatters('fr-CA'),
};
