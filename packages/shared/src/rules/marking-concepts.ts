import type { Concept } from '../types/vocabulary.types';

/** As in an EPL: a is the most protective. */
export type Level = 'a' | 'b' | 'c';

interface MarkedConcept {
  concept: Concept;
  /** Missing where the symbol alone does not say, as in "Ex i". */
  level: Level | undefined;
  isForDust: boolean;
}

/** Ex tD A21, Ex iaD 20 and their like, from before dust had EPLs. */
const OLD_DUST_SYMBOL =
  /^(t|i[ab]|m[abc]|p|[im](?=d ?2))d(?:(?: IP ?\d[\dX])? ?(?:[ab]? ?2[01] ?\/ ?)?[ab]? ?2([012])(?!\d)|(?![a-z\d]| II[ABC]))/i;
const SYMBOL = /p[xy]b?|pzc?|n[aclprz]+|[dimt][abc]|[eoq][bc]|[deimnopqt]/g;
/** These stand alone, or words such as "exit" and "in" would read as concepts. */
const LONE_SYMBOLS = ['i', 'n', 't'];
/** Optical, special, ventilated, trace-heating and non-electrical protection have no checklist here, and do not end the list. */
const PASSED_OVER = /^(?:[\s,/+&.:–-]+|(?:op ?(?:is|pr|sh)|s[abc]?|v[abc]?|[hck]|60079-30(?:-1)?|and|or)(?![a-z\d]))/i;
/** Special protection run together with another concept, as in "EEx ds". */
const SPECIAL = /^s(?=[de]$)|(?<=^[de]|i[ab])s$/;

/** From the last digit of a zone's number. */
export const levelOfZone = (digit: string | undefined): Level => 'abc'.charAt(Number(digit)) as Level;

function levelOf(symbol: string): Level | undefined {
  if (/^(n|pz)/.test(symbol)) return 'c';
  if (symbol === 'i' || symbol === 't') return undefined;
  return (/[abc]$/.exec(symbol)?.[0] as Level | undefined) ?? 'b';
}

/** Symbols are often run together, as in "Ex dem" or "Ex nAnC". A word is read whole or not at all. */
function readWord(word: string): MarkedConcept[] {
  const symbols: string[] = word.match(SYMBOL) ?? [];
  const hasStray = symbols.length > 1 && symbols.some((symbol) => LONE_SYMBOLS.includes(symbol));
  if (symbols.join('') !== word || word === 'tamb' || (hasStray && !/^[de]+i$/.test(word))) return [];
  return symbols.map((symbol) => ({
    concept: symbol[0] as Concept,
    level: levelOf(symbol),
    isForDust: symbol[0] === 't',
  }));
}

/** Reads the list of symbols that follows "Ex", and gives the text after it. */
export function readConcepts(text: string): { concepts: MarkedConcept[]; rest: string } {
  const concepts: MarkedConcept[] = [];
  let rest = text;
  for (;;) {
    const passed = PASSED_OVER.exec(rest);
    const oldDust = OLD_DUST_SYMBOL.exec(rest);
    const word = /^[a-z]+(?![a-z\d])/i.exec(rest)?.[0] ?? '';
    // Further down the list, "Db" is an EPL, "Ta" the ambient temperature and "I" the mining group.
    const isSomethingElse =
      concepts.length > 0 &&
      (/^(D[abc]|T[aA]|I)$/.test(word) || (/^d[abc]$/i.test(word) && concepts.every((c) => c.isForDust)));
    const found = isSomethingElse ? [] : readWord(word.toLowerCase().replace(SPECIAL, ''));
    if (passed) {
      rest = rest.slice(passed[0].length);
    } else if (oldDust) {
      const symbol = (oldDust[1] as string).toLowerCase();
      const level = oldDust[2] ? levelOfZone(oldDust[2]) : levelOf(symbol);
      concepts.push({ concept: symbol[0] as Concept, level, isForDust: true });
      rest = rest.slice(oldDust[0].length);
    } else if (found.length > 0) {
      concepts.push(...found);
      rest = rest.slice(word.length);
    } else {
      // "Ex i (ia)" names one concept twice, and only once with its level.
      const hasLevel = (concept: Concept): boolean => concepts.some((c) => c.concept === concept && c.level);
      return { concepts: concepts.filter(({ concept, level }) => level ?? !hasLevel(concept)), rest };
    }
  }
}
