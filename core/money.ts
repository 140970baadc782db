// ISO 4217, not Intl: phones and servers ship different Intl data, and they must agree on what 100 means.
const WITHOUT_MINOR_UNIT =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function minorUnitDigits(currency: string): number {
  if (WITHOUT_MINOR_UNIT.includes(currency)) {
    return 0;
  }
  return WITH_THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** 450 USD is "4.50", 450 JPY is "450" and 450 KWD is "0.450". */
export function toDecimalText(cents: number, currency: string): string {
  const decimals = minorUnitDigits(currency);
  if (decimals === 0) {
    return String(cents);
  }
  const sign = cents < 0 ? '-' : '';
  const digits = String(Math.abs(cents)).padStart(decimals + 1, '0');
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

// Making a formatter is slow on a phone, and a list formats an amount for every row.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: string): string {
  let formatter = formatters.get(currency);
  if (!formatter) {
    const decimals = minorUnitDigits(currency);
    formatter = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatters.set(currency, formatter);
  }
  return formatter.format(Number(toDecimalText(cents, currency)));
}
