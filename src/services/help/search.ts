import type { HelpCategory, HelpTopic } from '../../../contract/help/schema';

const simplify = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\b(wi[\s\u2010-\u2015-]?fi|w[\s\u2010-\u2015-]?lan)/g, 'wifi');

const wordsOf = (text: string) =>
  simplify(text)
    .split(/[\s.,:;!?"“”()/\u2010-\u2015-]+/)
    .filter(Boolean);

/** People type sentences, and these words would match nearly every topic. */
const FILLERS = new Set(
  'a an and are do does how i in is it me my of on or the to with'.split(' '),
);

/** Prepares the topics once, for a search on every keystroke. */
export function createTopicSearch(topics: HelpTopic[]) {
  // The leading spaces make a typed word match only at the start of a word.
  const searchable = (...texts: string[]) =>
    ` ${wordsOf(texts.join(' ')).join(' ')}`;
  const entries = topics.map(topic => ({
    topic,
    title: searchable(topic.title),
    all: searchable(
      topic.title,
      topic.summary,
      topic.category,
      ...topic.keywords,
    ),
  }));

  /** The topics that hold the most typed words, those with title hits first. */
  return (query: string, category: HelpCategory | null): HelpTopic[] => {
    const words = [...new Set(wordsOf(query))].filter(
      word => !FILLERS.has(word),
    );
    const countIn = (text: string) =>
      words.filter(word => text.includes(` ${word}`)).length;
    const scored = entries
      .filter(({ topic }) => category === null || topic.category === category)
      .map(({ topic, title, all }) => ({
        topic,
        hits: countIn(all),
        titleHits: countIn(title),
      }));
    const needed = Math.max(
      words.length > 0 ? 1 : 0,
      ...scored.map(({ hits }) => hits),
    );
    return scored
      .filter(({ hits }) => hits === needed)
      .sort((a, b) => b.titleHits - a.titleHits)
      .map(({ topic }) => topic);
  };
}
