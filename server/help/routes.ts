import {
  helpContentSchema,
  helpReplySchema,
  instructionsReplySchema,
} from '../../contract/help/schema';
import { findHelpFlaws } from '../../contract/help/verify';
import type { Context } from '../context';
import { createMirror } from '../database/mirror';
import type { App } from '../http/createApp';
import { invalid, JSON_TYPE, Refused } from '../http/refusals';
import { currentHelp, HELP_TOPIC, saveHelp } from './store';

/** Keeps both replies under the 1 MB that the app reads. */
const MAX_HELP_BYTES = 900_000;
const DAY_MS = 86_400_000;
const FLAWS_SHOWN = 5;

export async function helpRoutes(app: App, context: Context) {
  const replies = await createMirror(context, HELP_TOPIC, async () => {
    const { updatedAt, topics, nodes, instructions } =
      await currentHelp(context);
    return {
      help: Buffer.from(JSON.stringify({ updatedAt, topics, nodes })),
      instructions: Buffer.from(JSON.stringify({ updatedAt, instructions })),
    };
  });

  for (const [name, schema] of [
    ['help', helpReplySchema],
    ['instructions', instructionsReplySchema],
  ] as const) {
    app.get<{ Reply: Buffer }>(
      `/${name}`,
      { config: { access: 'public' }, schema: { response: { 200: schema } } },
      async (_request, reply) => {
        reply.type(JSON_TYPE);
        return replies.current[name];
      },
    );
  }

  app.put(
    '/desk/help',
    {
      config: { access: 'desk' },
      bodyLimit: MAX_HELP_BYTES,
      schema: {
        body: helpContentSchema,
        response: { 200: helpContentSchema.pick(['updatedAt']) },
      },
    },
    async ({ body: content }) => {
      // Phones would keep such a copy and ignore every correction until then.
      if (Date.parse(content.updatedAt) > context.clock.now() + DAY_MS) {
        throw invalid('This date lies in the future.', 'updatedAt');
      }
      const flaws = findHelpFlaws(content);
      if (flaws.length > 0) {
        throw new Refused(400, {
          code: 'flawed_help',
          message: flaws.slice(0, FLAWS_SHOWN).join('\n'),
        });
      }
      await saveHelp(context, content);
      await replies.refresh();
      return { updatedAt: content.updatedAt };
    },
  );
}
