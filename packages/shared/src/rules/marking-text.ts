const LETTER_TWINS: Record<string, string> = {
  А: 'A',
  В: 'B',
  С: 'C',
  Е: 'E',
  Т: 'T',
  Х: 'X',
  а: 'a',
  е: 'e',
  х: 'x',
  І: 'I',
  Ι: 'I',
  '‖': 'II',
  '【': '[',
  '】': ']',
};
const TWIN = new RegExp(`[${Object.keys(LETTER_TWINS).join('')}]`, 'g');

/** Round brackets that hold the item's own rating: a whole marking, "Ex (d)", or the class in "200 °C (T3)". */
const OWN_BRACKETS = /\(([^()]*Ex[^()]*T[1-6](?!\d)[^()]*)\)|(?<=Ex ?)\(([den]{1,2})\)|(?<=\d ?° ?C ?)\((T[1-6])\)/g;
const BRACKETS = /\[[^[\]]*(\]|$)|\((?:[^()]|\([^()]*\))*(\)|$)/g;
/** Supply voltages, Chinese standards and everyday words, which look like Dc, Gb and concepts. */
const LOOKALIKES = /\d ?V ?DC|DC ?\d+ ?V|AC\/DC|GB(\/T)? ?\d{4}|\bexp(\.|o\b|[ -]proof)|\b(n\/a|tbd)\b/gi;
/** A certifying body's initials can spell concepts, as PTB and IBE do. */
const CERTIFICATE = /IECEx ?[a-z]{2,5} ?\d\d\.\d{4}|\bPTB\b/gi;
/** As typed with ones or small Ls for the numeral. */
const MISTYPED_NUMERAL = /(?<= )[1l]{2,3}(?=[ABC](?: |$|T\d))/g;
export const GROUP = /(I{2,3})[ -]?([ABC](?:\/[ABC](?![a-z]))*)(?=[^a-z]|$|T ?\d|[GD][abc]|IP)/gi;
const BARE_GROUP = /II(?= ?T\d)/g;
/** Lists of concepts with no "Ex" of their own, as in "II 2G d IIB T4" and "Ex db IIC T6 Gb, tb IIIC". */
const BARE_LIST = /(?<=\d ?(?:GD?|D)) (?=[a-z][a-z ]* II)|(?<=(?:T\d|G[abc])[ ,;/]*) (?=t[abc] III)/g;

/** Replaces letters of other alphabets that look like Latin ones, and odd spaces. */
export function plainLetters(marking: string): string {
  return marking
    .normalize('NFKC')
    .replace(TWIN, (letter) => LETTER_TWINS[letter] ?? letter)
    .replace(/\s+/g, ' ');
}

/** Leaves only what describes the item, with its parts set apart. */
export function tidyMarking(marking: string): string {
  return plainLetters(marking)
    .replace(OWN_BRACKETS, ' $1$2$3 ')
    .replace(BRACKETS, ' ')
    .replace(/["'‘’“”_]/g, ' ')
    .replace(LOOKALIKES, ' ')
    .replace(CERTIFICATE, ' ')
    .replace(/°C/g, '$& ')
    .replace(MISTYPED_NUMERAL, ({ length }) => 'I'.repeat(length))
    .replace(GROUP, ' $1$2 ')
    .replace(BARE_GROUP, ' II ')
    .replace(/ +/g, ' ')
    .replace(BARE_LIST, ' Ex ')
    .replace(/\bDIP(?= ?[AB] ?2)/g, 'Ex tD');
}
