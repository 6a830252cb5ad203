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
    const starts = [...new Set(wordsOf(query))]
      .filter(word => !FILLERS.has(word))
      .map(word => ` ${word}`);
    function countIn(text: string) {
      let count = 0;
      for (const start of starts) {
        count += text.includes(start) ? 1 : 0;
      }
      return count;
    }

    let best: typeof entries = [];
    let needed = Math.min(1, starts.length);
    for (const entry of entries) {
      if (category === null || entry.topic.category === category) {
        const hits = countIn(entry.all);
        if (hits > needed) {
          needed = hits;
          best = [];
        }
        if (hits === needed) {
          best.push(entry);
        }
      }
    }
    return best
      .map(({ topic, title }) => ({ topic, titleHits: countIn(title) }))
      .sort((a, b) => b.titleHits - a.titleHits)
      .map(({ topic }) => topic);
  };
}
