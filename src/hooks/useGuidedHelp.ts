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
import { useObserved } from './useObserved';
import { useServices } from './useServices';

export function useGuidedHelp(content: HelpContent, topic: HelpTopic) {
  const {
    analysis,
    device: { clock },
  } = useServices();
  const runs = useObserved(analysis.history);
  const evidence = () => ({ runs, now: clock.now() });
  const [guide] = useState(() => createGuide(content.nodes));
  const [walk, setWalk] = useState(() =>
    guide.start(topic.startId, evidence()),
  );

  // A check made from the open question may answer it.
  useEffect(() => {
    setWalk(current => guide.skipKnown(current, { runs, now: clock.now() }));
  }, [clock, guide, runs]);

  const previous = lastOwnStep(walk);
  const reopen = (step: AnsweredStep) => setWalk(returnTo(walk, step));
  return {
    node: walk.node,
    skipped: justSkipped(walk),
    notes: notesForSupport(walk),
    checkMayAnswer:
      walk.node.fact !== undefined && !walk.revisited && !recentRun(evidence()),
    answer: (answer: HelpAnswer) =>
      setWalk(guide.answer(walk, answer, evidence())),
    reopen,
    /** Undefined on the first question that the customer sees. */
    back: previous && (() => reopen(previous)),
  };
}
