// English, Spanish, French, Italian and German, in the form that `foldAccents` returns.
const MONTH_NAMES = [
  'january enero janvier gennaio januar janner',
  'february febrero fevrier febbraio februar',
  'march marzo mars marz maerz mrz',
  'april abril avril aprile',
  'may mayo mai maggio',
  'june junio juin giugno juni',
  'july julio juillet luglio juli',
  'august agosto aout',
  'september septiembre setiembre septembre settembre',
  'october octubre octobre ottobre oktober',
  'november noviembre novembre',
  'december diciembre decembre dicembre dezember',
];
const WEEKDAY_NAMES = [
  'monday tuesday wednesday thursday friday saturday sunday',
  'lunes martes miercoles jueves viernes sabado domingo',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'lunedi martedi mercoledi giovedi venerdi sabato domenica',
  'montag dienstag mittwoch donnerstag freitag samstag sonntag',
];
const MIN_MONTH_PREFIX_LENGTH = 3;
const MIN_WEEKDAY_PREFIX_LENGTH = 2;
/** A prefix of both juin and juillet. */
const AMBIGUOUS_MONTH_PREFIX = 'jui';

/** Ordinal suffixes, articles and prepositions. */
export const DATE_STOP_WORDS = new Set('st nd rd th er o of the de del el le il den'.split(' '));

function listPrefixes(names: string, minLength: number): string[] {
  return names
    .split(' ')
    .flatMap((name) =>
      Array.from({ length: name.length - minLength + 1 }, (_, index) =>
        name.slice(0, minLength + index),
      ),
    );
}

/** The month (1 to 12) of each name and abbreviation. */
export const MONTHS_BY_WORD = new Map(
  MONTH_NAMES.flatMap((names, monthIndex) =>
    listPrefixes(names, MIN_MONTH_PREFIX_LENGTH)
      .filter((prefix) => prefix !== AMBIGUOUS_MONTH_PREFIX)
      .map((prefix) => [prefix, monthIndex + 1] as const),
  ),
);

export const WEEKDAY_WORDS = new Set(
  WEEKDAY_NAMES.flatMap((names) => listPrefixes(names, MIN_WEEKDAY_PREFIX_LENGTH)),
);
