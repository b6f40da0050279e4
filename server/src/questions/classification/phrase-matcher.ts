import { tokenizeText } from './tokenizer.js';

const MIN_CORRECTABLE_LENGTH = 5;
const PLURAL_SUFFIX = /(?<=\w{4})s$/;

interface TrieNode<Label> {
  words: Map<string, TrieNode<Label>>;
  stems: Map<string, TrieNode<Label>>;
  labels: Label[];
}

export interface PhraseMatch<Label> {
  label: Label;
  /** The phrase matched only after a spelling correction. */
  isCorrected: boolean;
}

function createNode<Label>(): TrieNode<Label> {
  return { words: new Map(), stems: new Map(), labels: [] };
}

/** Returns `word` and each string that lacks one of its letters other than the first. */
function listDeletions(word: string): string[] {
  return Array.from(word, (_, index) =>
    index === 0 ? word : word.slice(0, index) + word.slice(index + 1),
  );
}

/**
 * Finds labelled phrases in tokenized text. The longest phrase at a position consumes its words,
 * which is how "mother in law" exempts "law".
 */
export class PhraseMatcher<Label> {
  private readonly root = createNode<Label>();
  private readonly labelsByDeletion = new Map<string, Label>();

  /** Each entry lists phrases, separated by commas; a word that ends in `*` matches as a stem. */
  constructor(entries: Iterable<readonly [label: Label, phrases: string]>) {
    for (const [label, phrases] of entries) {
      for (const phrase of phrases.split(',')) this.addPhrase(label, phrase.trim());
    }
  }

  /** A token in `knownWords` is taken as spelt correctly. */
  findMatches(tokens: string[], knownWords: Pick<Set<string>, 'has'>): PhraseMatch<Label>[] {
    const matches: PhraseMatch<Label>[] = [];
    let index = 0;
    while (index < tokens.length) {
      const { labels, endIndex } = this.findLongestPhrase(this.root, tokens, index);
      if (labels.length > 0) {
        matches.push(...labels.map((label) => ({ label, isCorrected: false })));
        index = endIndex;
        continue;
      }
      const token = tokens[index] ?? '';
      const label = knownWords.has(token) ? undefined : this.findCorrectedLabel(token);
      if (label !== undefined) matches.push({ label, isCorrected: true });
      index += 1;
    }
    return matches;
  }

  private addPhrase(label: Label, phrase: string): void {
    const words = phrase.split(/\s+/);
    let node = this.root;
    for (const word of words) {
      for (const token of tokenizeText(word)) {
        const children = word.endsWith('*') ? node.stems : node.words;
        const child = children.get(token) ?? createNode();
        children.set(token, child);
        node = child;
        if (words.length === 1 && token.length >= MIN_CORRECTABLE_LENGTH) {
          for (const deletion of listDeletions(token)) this.labelsByDeletion.set(deletion, label);
        }
      }
    }
    if (node !== this.root && !node.labels.includes(label)) node.labels.push(label);
  }

  private findLongestPhrase(
    node: TrieNode<Label>,
    tokens: string[],
    index: number,
  ): { labels: Label[]; endIndex: number } {
    let longest = { labels: node.labels, endIndex: index };
    const token = tokens[index];
    if (token === undefined) return longest;

    // The order of precedence is the exact word, its English singular, then stems from the longest.
    const children = [node.words.get(token), node.words.get(token.replace(PLURAL_SUFFIX, ''))];
    for (let length = token.length; length > 0; length -= 1) {
      children.push(node.stems.get(token.slice(0, length)));
    }
    for (const child of children) {
      const candidate = child && this.findLongestPhrase(child, tokens, index + 1);
      if (candidate?.labels.length && candidate.endIndex > longest.endIndex) longest = candidate;
    }
    return longest;
  }

  /** Symmetric-deletion lookup: tolerates one inserted, omitted, replaced or transposed letter. */
  private findCorrectedLabel(token: string): Label | undefined {
    if (token.length < MIN_CORRECTABLE_LENGTH) return undefined;
    return listDeletions(token)
      .map((deletion) => this.labelsByDeletion.get(deletion))
      .find((label) => label !== undefined);
  }
}
