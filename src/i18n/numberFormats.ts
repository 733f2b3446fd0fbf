const MINUS_SIGN = '−';

const numberFormatOptions = {
  percent: { style: 'percent', maximumFractionDigits: 0 },
  0: { maximumFractionDigits: 0 },
  1: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  2: { minimumFractionDigits: 2, maximumFractionDigits: 2 },
} satisfies Record<string, Intl.NumberFormatOptions>;

type FormatKey = keyof typeof numberFormatOptions;

export const createNumberFormats = (locale: string) => {
  // Constructing an Intl format is slow on Hermes, so each is created on first use.
  const formats: Partial<Record<FormatKey, Intl.NumberFormat>> = {};
  const formatValue = (key: FormatKey, value: number) => {
    formats[key] ??= new Intl.NumberFormat(locale, numberFormatOptions[key]);
    return formats[key].format(value);
  };

  return {
    /** `2,175` */
    formatNumber: (value: number) => formatValue(0, value),
    /** `+22`, `−16`, `0`. Hermes on iOS has no `signDisplay`. */
    formatSigned: (value: number) => {
      const magnitude = Math.round(Math.abs(value));
      const sign = value > 0 ? '+' : MINUS_SIGN;
      return (magnitude === 0 ? '' : sign) + formatValue(0, magnitude);
    },
    /** `1.28` */
    formatDecimal: (value: number, fractionDigits: 1 | 2 = 2) =>
      formatValue(fractionDigits, value),
    /** `65%` for a `ratio` of 0.65 */
    formatPercent: (ratio: number) => formatValue('percent', ratio),
  };
};
