import { Refused } from '../http/refusals';
import type { Column } from './columns';

/** `message` never quotes a cell that could hold a code or a password. */
export interface Problem {
  row?: number;
  column?: Column;
  message: string;
}

export const MAX_PROBLEMS = 50;

/** A cell that breaks its column's rule. */
export class BadCell extends Error {}

export class BadContracts extends Refused {
  constructor(readonly problems: Problem[]) {
    const body = {
      code: 'bad_contracts',
      message:
        problems.length < MAX_PROBLEMS
          ? 'Nothing was imported.'
          : `Nothing was imported. Checking stopped after ${MAX_PROBLEMS} problems.`,
      problems,
    };
    super(400, body);
  }
}

/** Collects problems, so that one attempt shows many. */
export function problemList() {
  const problems: Problem[] = [];
  const refusal = () =>
    new BadContracts(problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)));
  return {
    add(problem: Problem) {
      if (problems.push(problem) === MAX_PROBLEMS) {
        throw refusal();
      }
    },
    /** For a problem that makes the rest unreadable. */
    endWith(problem: Problem) {
      problems.push(problem);
      return refusal();
    },
    refuseIfAny() {
      if (problems.length > 0) {
        throw refusal();
      }
    },
  };
}
export type ProblemList = ReturnType<typeof problemList>;
