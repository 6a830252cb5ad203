import { LINKED_INSTRUCTIONS, PROBLEM_CODES } from '../problems';
import type { HelpContent } from './schema';

export const shippedHelp: HelpContent = {
  updatedAt: '2027-01-06T00:00:00Z',
  topics: [
    {
      id: 'no_internet',
      category: 'internet',
      title: 'No internet at all',
      summary: 'Nothing loads, on any device.',
      keywords: ['offline'],
      startId: 'no_internet-start',
    },
  ],
  nodes: [
    {
      id: 'no_internet-start',
      topic: 'no_internet',
      kind: 'support',
      text: 'Support can test your line from our side.',
      answers: [],
    },
  ],
  instructions: [...PROBLEM_CODES, ...LINKED_INSTRUCTIONS].map(id => ({
    id,
    title: 'Ask Support',
    explanation: 'Support can test your line from our side.',
    steps: [{ text: 'Tell Support what the check found.', imageUrl: null }],
  })),
};
