import { internetInstructions } from './content/internetInstructions';
import { internetTopics } from './content/internetTopics';
import { lineInstructions } from './content/lineInstructions';
import { phoneInstructions } from './content/phoneInstructions';
import { phoneTopics } from './content/phoneTopics';
import { routerInstructions } from './content/routerInstructions';
import { routerTopics } from './content/routerTopics';
import { wifiInstructions } from './content/wifiInstructions';
import { wifiTopics } from './content/wifiTopics';
import type { HelpContent } from './schema';

const guides = [
  ...internetTopics,
  ...wifiTopics,
  ...phoneTopics,
  ...routerTopics,
];

export const shippedHelp: HelpContent = {
  // The newer copy wins, so move this date with every change of content.
  updatedAt: '2027-01-06T01:00:00Z',
  topics: guides.map(guide => guide.topic),
  nodes: guides.flatMap(guide => guide.nodes),
  instructions: [
    ...lineInstructions,
    ...internetInstructions,
    ...wifiInstructions,
    ...phoneInstructions,
    ...routerInstructions,
  ],
};
