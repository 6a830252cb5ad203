import { useEffect, useState } from 'react';
import type {
  HelpAnswer,
  HelpContent,
  HelpTopic,
} from '../../contract/help/schema';
import {
  type AnsweredStep,
  createGuide,
  justSkipped,
  lastOwnStep,
  notesForSupport,
  returnTo,
} from '../services/help/guide';
import { recentRun } from '../services/help/evidence';
import { useLandlineReading } from './useLandlineReading';
import { useObserved } from './useObserved';
import { useServices } from './useServices';

export function useGuidedHelp(content: HelpContent, topic: HelpTopic) {
  const {
    analysis,
    device: { clock },
  } = useServices();
  const runs = useObserved(analysis.history);
  const landlineQuery = useLandlineReading(topic.category === 'phone');
  const landline = landlineQuery.reading;
  const evidence = () => ({ runs, landline, now: clock.now() });
  const [guide] = useState(() => createGuide(content.nodes));
  const [walk, setWalk] = useState(() =>
    guide.start(topic.startId, evidence()),
  );

  // A check made from the open question may answer it.
  useEffect(() => {
    setWalk(current =>
      guide.skipKnown(current, { runs, landline, now: clock.now() }),
    );
  }, [clock, guide, landline, runs]);

  const previous = lastOwnStep(walk);
  const reopen = (step: AnsweredStep) => setWalk(returnTo(walk, step));
  return {
    node: walk.node,
    skipped: justSkipped(walk),
    landlineQuery,
    notes: notesForSupport(walk),
    checkMayAnswer:
      walk.node.fact !== undefined &&
      walk.node.fact !== 'landline_set_up' &&
      !walk.revisited &&
      !recentRun(evidence()),
    answer: (answer: HelpAnswer) =>
      setWalk(guide.answer(walk, answer, evidence())),
    reopen,
    /** Undefined on the first question that the customer sees. */
    back: previous && (() => reopen(previous)),
  };
}
