import { formatDay, isValidDay, padTwoDigits } from '@/engine/table/calendar-days';
import { getCalendarDay } from '@/engine/table/cell-values';
import { DATE_STOP_WORDS, MONTHS_BY_WORD, WEEKDAY_WORDS } from '@/engine/table/date-words';
import { collapseSpaces, foldAccents } from '@/engine/table/fold-text';
import { type DateOrder, getDateOrders } from '@/engine/table/locale-readings';
import { normalizePunctuation } from '@/engine/table/parse-number';

const MAX_TEXT_LENGTH = 60;
/** A two-digit year below this is in the 2000s; any other is in the 1900s. */
const CENTURY_PIVOT = 50;

/** A complete date has a day and a year. This test rejects most other text before it is folded. */
const TWO_NUMBERS = /[\d０-９][^\d０-９]+[\d０-９]/;
const YEAR_FIRST_DATE = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)[.日]?$/;
const YEAR_LAST_DATE = /^(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)$/;
const LEADING_WORD = /^([a-z]+)[.,]* /;
const TOKENS = /\d+|[a-z]+|[^ ,./'°-]/g;
const TIME_SUFFIX =
  /(?:t|,? (?:(?:at|a las|a|alle|um) )?)(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-][01]\d):?([0-5]\d)?)?$/;

function createDay(yearText: string, month: number, dayText: string): string | null {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += year < CENTURY_PIVOT ? 2000 : 1900;
  }
  const dayOfMonth = Number(dayText);
  return isValidDay(year, month, dayOfMonth) ? formatDay(year, month, dayOfMonth) : null;
}

/** Returns undefined when `text` is not three numbers, and null for an invalid day in `order`. */
function parseNumericDay(text: string, order: DateOrder): string | null | undefined {
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const { 1: first, 3: second, 4: year } = yearLast;
    return order === 'dayFirst'
      ? createDay(year, Number(second), first)
      : createDay(year, Number(first), second);
  }
  // An ISO day needs no formatting.
  if (getCalendarDay(text) === text) {
    return text;
  }
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  return yearFirst ? createDay(yearFirst[1], Number(yearFirst[2]), yearFirst[3]) : undefined;
}

function parseNamedMonthDay(text: string): string | null {
  const tokens = (text.match(TOKENS) ?? []).filter((token) => !DATE_STOP_WORDS.has(token));
  const numbers = tokens.filter((token) => /^\d/.test(token));
  const month = MONTHS_BY_WORD.get(tokens.find((token) => !numbers.includes(token)) ?? '');
  if (tokens.length !== 3 || numbers.length !== 2 || month === undefined) {
    return null;
  }
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  const hasYear = year.length === 2 || year.length === 4;
  return hasYear && day.length <= 2 ? createDay(year, month, day) : null;
}

function parseDay(text: string, order: DateOrder): string | null {
  // The weekday is removed last, because `mar` is both March and Tuesday.
  const day = parseNumericDay(text, order) ?? parseNamedMonthDay(text);
  if (day !== null) {
    return day;
  }
  const leadingWord = LEADING_WORD.exec(text);
  return leadingWord && WEEKDAY_WORDS.has(leadingWord[1])
    ? parseDay(text.slice(leadingWord[0].length), order)
    : null;
}

/** Formats a `TIME_SUFFIX` match as the time part of an ISO string. */
function formatTime(match: RegExpExecArray): string | null {
  const [, hourText, minute, second = '00', meridiem, utc, offsetHour, offsetMinute = '00'] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) {
    return null;
  }
  if (meridiem) {
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  const time = `T${padTwoDigits(hour)}:${minute}:${second}`;
  if (offsetHour) {
    return `${time}${offsetHour}:${offsetMinute}`;
  }
  return utc ? `${time}Z` : time;
}

/** Returns an ISO string, or null when `text` is not a complete date under `order`. */
export function parseDateWithOrder(text: string, order: DateOrder): string | null {
  if (text.length > MAX_TEXT_LENGTH || !TWO_NUMBERS.test(text)) {
    return null;
  }
  // Most dates are three plain numbers, which need no folding.
  const numericDay = parseNumericDay(text, order);
  if (numericDay !== undefined) {
    return numericDay;
  }
  const foldedText = collapseSpaces(foldAccents(normalizePunctuation(text)));
  const timeMatch = TIME_SUFFIX.exec(foldedText);
  if (!timeMatch) {
    return parseDay(foldedText, order);
  }
  const day = parseDay(foldedText.slice(0, timeMatch.index), order);
  const time = formatTime(timeMatch);
  return day !== null && time !== null ? day + time : null;
}

/** Parses one value to an ISO string. `locale` decides only when the text fits both orders. */
export function parseDateText(text: string, locale: string): string | null {
  const [order, otherOrder] = getDateOrders(locale);
  return parseDateWithOrder(text, order) ?? parseDateWithOrder(text, otherOrder);
}
