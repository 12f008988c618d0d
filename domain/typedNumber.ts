// The zero of each digit set that phone keypads type: Arabic, Persian, Devanagari, Bengali, Thai, full-width.
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = zeros.find((candidate) => code >= candidate && code <= candidate + 9);
  return zero === undefined ? character : String(code - zero);
}

// Groups of three, or of two before the last as in 12,34,567.
const groupedBy = (mark: string) => new RegExp(`^[1-9]\\d{0,2}([${mark}]\\d{2,3})*[${mark}]\\d{3}$`);

function decimalMarkOf(digits: string, localeMark: string): string {
  if (digits.includes('٫')) return '٫';
  const last = /[.,](?=\d*$)/.exec(digits)?.[0] ?? '.';
  const other = last === '.' ? ',' : '.';
  const isRepeated = digits.indexOf(last) !== digits.lastIndexOf(last);
  const localeGroupMark = localeMark === ',' ? '.' : ',';
  // 1,234 is the one ambiguous form, and the phone's locale settles it.
  return isRepeated || (last === localeGroupMark && groupedBy(last).test(digits)) ? other : last;
}

/** What a person typed, as a number with a point: null when blank, undefined when it is no number. */
export function readTypedNumber(typed: string, localeDecimalMark: string): string | null | undefined {
  const plain = typed
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/[^\d.,-]/g, toAsciiDigit)
    .replace(/(\d)[\s'’٬](?=\d{3}(?!\d))/g, '$1');
  if (plain === '') return null;

  const digits = plain.replace(/^[-−+]/, '');
  const [whole = '', fraction = '', ...rest] = digits.split(decimalMarkOf(digits, localeDecimalMark));
  const wholeIsValid = /^\d*$/.test(whole) || groupedBy('.,').test(whole);
  if (rest.length > 0 || !wholeIsValid || !/^\d*$/.test(fraction) || whole + fraction === '')
    return undefined;

  const sign = /^[-−]/.test(plain) ? '-' : '';
  const integer = whole.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  return `${sign}${integer}${fraction && `.${fraction}`}`;
}
