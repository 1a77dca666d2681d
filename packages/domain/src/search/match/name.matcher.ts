import { findPrefixRange } from '../../core';
import { findChainWords, getNameKey } from '../../text';
import { isOneEditApart } from '../lookup/spelling.corrector';
import type { SearchColumns } from '../search.columns';
import { COST } from '../search.costs';
import type { Match, Tolerance } from '../search.types';
import { createMatchSet, type MatchSet } from './match.set';
import { createNameAligner } from './name.aligner';
import { createWordExpander, type WordExpansion } from './word.expander';

/** A shorter text matches the start of too many names once spaces are ignored. */
const MIN_KEY_PREFIX_LENGTH = 5;
const MIN_KEY_TYPO_LENGTH = 7;
const MAX_SPLIT_INDEX = 12;
const MAX_RESPACED_WORDS = 5;
const MIN_CHAIN_BRANCHES = 3;
/** With words missing, only the rarest words are followed, up to this many names in all. */
const MAX_DISTINCTIVE_ROWS = 500;

const countRows = (lists: Int32Array[]) => lists.reduce((sum, rows) => sum + rows.length, 0);

function collectRows(lists: Int32Array[]): Set<number> {
  const rows = new Set<number>();
  for (const list of lists) list.forEach(row => rows.add(row));
  return rows;
}

/** Finds the restaurants whose name or cuisine matches a list of typed words. */
export function createNameMatcher(columns: SearchColumns) {
  const { nameWords, nameKey, chain, cuisine } = columns.terms;
  const expandWords = createWordExpander(columns);
  const alignName = createNameAligner(columns);

  function listPostings({ terms, prefixRange, cuisineIds }: WordExpansion) {
    const lists = [
      nameWords.getRangeRows(prefixRange),
      ...cuisineIds.map(termId => cuisine.getRows(termId)),
    ];
    terms.forEach(({ termId }) => {
      if (termId < prefixRange.start || termId >= prefixRange.end)
        lists.push(nameWords.getRows(termId));
    });
    return { lists, rowCount: countRows(lists) };
  }

  /** Returns the postings of each required word, the rarest word first. */
  const listRequiredPostings = (expansions: WordExpansion[]) =>
    expansions
      .filter(({ isOptional }) => !isOptional)
      .map(listPostings)
      .sort((a, b) => a.rowCount - b.rowCount);

  function addEveryWord(
    matches: MatchSet,
    expansions: WordExpansion[],
    extra?: Omit<Match, 'row'>,
  ) {
    const { candidateRows } = matches;
    const rarest = listRequiredPostings(expansions)[0]!;
    const lists =
      candidateRows && countRows(candidateRows) < rarest.rowCount ? candidateRows : rarest.lists;
    for (const rows of lists) {
      for (let index = 0; index < rows.length; index++) {
        const match = alignName(rows[index]!, expansions, 0);
        if (!match) continue;
        const { row, wordCost, cost } = match;
        matches.add(
          extra ? { row, wordCost: wordCost + extra.wordCost, cost: cost + extra.cost } : match,
        );
      }
    }
  }

  /** Adds the names that have most of the words, or that consist only of some of them. */
  function addSomeWords(matches: MatchSet, expansions: WordExpansion[]) {
    const postings = listRequiredPostings(expansions);
    const candidates = matches.candidateRows && collectRows(matches.candidateRows);
    let remainingRowCount = MAX_DISTINCTIVE_ROWS;
    const distinctive = postings.filter(({ rowCount }) => (remainingRowCount -= rowCount) >= 0);
    collectRows(distinctive.flatMap(({ lists }) => lists)).forEach(row => {
      if (candidates && !candidates.has(row)) return;
      const match = alignName(row, expansions, postings.length - 1);
      if (!match) return;
      const { coversName, isSpelledRight, missingCount } = match;
      const hasHalf = missingCount * 2 <= postings.length;
      if (isSpelledRight ? coversName || hasHalf : missingCount * 2 < postings.length)
        matches.add(match);
    });
  }

  /** Adds the names that match when spaces are ignored: "mc donalds", "difara", "burgerkng". */
  function addByKey(matches: MatchSet, words: string[], tolerance: Tolerance) {
    const key = getNameKey(words) || words.join('');
    const allowsTypo = tolerance !== 'exact' && key.length >= MIN_KEY_TYPO_LENGTH;
    const typedFillerCost = key === words.join('') ? 0 : COST.missingOptionalWord;

    function addRows(termId: number, wordCost: number, otherCost: number) {
      nameKey.getRows(termId).forEach(row => {
        const lacksFiller = nameKey.getFirstTermId(row) === termId && nameKey.countTerms(row) > 1;
        matches.add({
          row,
          wordCost,
          cost: wordCost + otherCost + typedFillerCost + (lacksFiller ? COST.nameFiller : 0),
        });
      });
    }

    const { start, end } = findPrefixRange(nameKey.terms, allowsTypo ? key.slice(0, 3) : key);
    for (let termId = start; termId < end; termId++) {
      const term = nameKey.terms[termId]!;
      if (term === key) addRows(termId, COST.spacing, 0);
      else if (key.length < MIN_KEY_PREFIX_LENGTH) break;
      else if (term.startsWith(key)) addRows(termId, COST.unfinishedOnly, COST.partialName);
      else if (isOneEditApart(key, term)) addRows(termId, COST.typo, COST.spacing);
    }
  }

  /** Returns `words` with one word split in two, or two joined, where names have the results. */
  function listRespacings(words: string[]): string[][] {
    const isKnown = (word: string) => nameWords.findTermId(word) !== undefined;
    return words.flatMap((word, index) => {
      const replaceWords = (count: number, parts: string[]) => [
        ...words.slice(0, index),
        ...parts,
        ...words.slice(index + count),
      ];
      const splits = isKnown(word)
        ? []
        : Array.from(word.slice(1, MAX_SPLIT_INDEX), (_, splitIndex) => [
            word.slice(0, splitIndex + 1),
            word.slice(splitIndex + 1),
          ]);
      const joined = index + 1 < words.length ? [[word + words[index + 1]]] : [];
      return [
        ...splits
          .filter(parts => parts.every(part => part.length > 1 && isKnown(part)))
          .map(parts => replaceWords(1, parts)),
        ...joined.filter(parts => parts.every(isKnown)).map(parts => replaceWords(2, parts)),
      ];
    });
  }

  /**
   * A chain is filed under longer and shorter names. Returns the start of `words` that is the whole
   * name of several restaurants with the cuisine of the longer name.
   */
  function findShorterName(words: string[], best: Match | undefined): string[] | undefined {
    if (words.length === 1) return undefined;
    const longerNameRow = best?.row ?? chain.findRows(getNameKey(words))[0];
    if (longerNameRow === undefined) return undefined;
    const cuisineId = cuisine.getFirstTermId(longerNameRow);
    for (let count = 1; count < words.length; count++) {
      const rows = chain.findRows(getNameKey(words.slice(0, count)));
      if (rows.filter(row => cuisine.hasTerm(row, cuisineId)).length >= MIN_CHAIN_BRANCHES)
        return words.slice(0, count);
    }
  }

  function matchName(words: string[], tolerance: Tolerance, candidateRows?: Int32Array[]): Match[] {
    const matches = createMatchSet(candidateRows);
    const expansions = expandWords(words, tolerance);
    addEveryWord(matches, expansions);
    // A food word stands for its cuisine, not for the names that merely start with it.
    if (!expansions.every(({ food }) => food)) addByKey(matches, words, tolerance);
    if (tolerance !== 'exact' && words.length <= MAX_RESPACED_WORDS) {
      const extra = { wordCost: COST.spacing, cost: COST.spacing };
      for (const respaced of listRespacings(words))
        addEveryWord(matches, expandWords(respaced, 'exact'), extra);
    }

    const best = matches.findBest();
    const chainWords = findChainWords(words) ?? findShorterName(words, best);
    if (chainWords) {
      const extra = { wordCost: best?.wordCost ?? 0, cost: (best?.cost ?? 0) + COST.chainAlias };
      addEveryWord(matches, expandWords(chainWords, 'exact'), extra);
    }

    if (tolerance === 'missingWords') addSomeWords(matches, expansions);
    return matches.list();
  }

  /** Returns a function that gives, from 0 to 1, how much the name of a row differs from `words`. */
  function createNameComparer(words: string[]) {
    const expansions = expandWords(words, 'exact');
    const requiredCount = expansions.filter(({ isOptional }) => !isOptional).length;
    const key = getNameKey(words);
    return (row: number): number => {
      const rowKey = nameKey.getFirstTerm(row);
      if (rowKey === undefined) return 1;
      if (rowKey === key) return 0;
      if (rowKey.includes(key) || key.includes(rowKey) || isOneEditApart(key, rowKey)) return 0.1;
      const missingShare = alignName(row, expansions, requiredCount)!.missingCount / requiredCount;
      return missingShare === 1 ? 1 : 0.2 + 0.5 * missingShare;
    };
  }

  return { matchName, createNameComparer };
}

export type NameMatcher = ReturnType<typeof createNameMatcher>;
