import numberToWords from 'number-to-words';

const plain = (words) => words.replace(/,/g, '');
const digitByDigit = (digits) => [...digits].map((digit) => numberToWords.toWords(digit)).join(' ');
const valueOf = (digits) => Number(digits.replace(/,/g, ''));

/** "1,204" or "3.05" in words. */
export function sayNumber(text) {
  const [whole, places] = text.replace(/,/g, '').split('.');
  const isSayable = whole !== '' && Number.isSafeInteger(Number(whole));
  const said = isSayable ? plain(numberToWords.toWords(whole)) : digitByDigit(whole);
  return places ? `${said} point ${digitByDigit(places)}` : said;
}

export const sayOrdinal = (digits) => plain(numberToWords.toWordsOrdinal(valueOf(digits)));

export function sayFraction(top, bottom) {
  const [count, parts] = [top, bottom].map(valueOf);
  if (!Number.isSafeInteger(count) || !Number.isSafeInteger(parts) || parts < 2) {
    return `${top} over ${bottom}`;
  }
  if (parts === 2) return `${top} ${count === 1 ? 'half' : 'halves'}`;
  const part = sayOrdinal(bottom).replace(/^one (?=\w+$)/, '');
  return `${top} ${part}${count === 1 ? '' : 's'}`;
}

export function sayMoney(dollars, cents = '00') {
  const inDollars = `${dollars} ${dollars === '1' ? 'dollar' : 'dollars'}`;
  const inCents = `${Number(cents)} ${cents === '01' ? 'cent' : 'cents'}`;
  if (cents === '00') return inDollars;
  return dollars === '0' ? inCents : `${inDollars} and ${inCents}`;
}

export function sayTime(hour, minutes, half) {
  const ending = half ? ` ${half.toUpperCase()}M` : '';
  if (minutes === '00') return `${hour}${ending || ' o’clock'}`;
  return `${hour} ${minutes.replace(/^0/, 'oh ')}${ending}`;
}
