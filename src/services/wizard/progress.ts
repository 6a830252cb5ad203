import type { AnalysisRun } from '../../../contract/analysis';
import type { Label } from './label';

export const STEPS = [
  'label',
  'router',
  'line',
  'landline',
  'wifi',
  'summary',
] as const;
export type Step = (typeof STEPS)[number];

export interface FoundRouter {
  model: string;
  access: 'full' | 'status_only' | 'no_password';
}

/** Kept in memory only, since the label holds the WiFi key. */
export interface Progress {
  step: Step;
  label: Label;
  router: FoundRouter | null;
  run: AnalysisRun | null;
  /** The WiFi that the phone was seen to be on. */
  joined: string | null;
}

export type Findings = Partial<Pick<Progress, 'router' | 'run' | 'joined'>>;

export type WizardEvent =
  | { type: 'label_read'; label: Label }
  | { type: 'next'; from: Step; findings?: Findings }
  | { type: 'back' }
  | { type: 'redo'; step: Step };

export const START: Progress = {
  step: 'label',
  label: {},
  router: null,
  run: null,
  joined: null,
};

const stepFrom = (step: Step, by: number) =>
  STEPS[STEPS.indexOf(step) + by] ?? step;

export function advance(progress: Progress, event: WizardEvent): Progress {
  switch (event.type) {
    case 'label_read':
      return { ...progress, label: { ...progress.label, ...event.label } };
    case 'next':
      // A double tap, or the late answer of a step that was left, moves nothing.
      return event.from === progress.step
        ? { ...progress, ...event.findings, step: stepFrom(event.from, 1) }
        : progress;
    case 'back':
      return { ...progress, step: stepFrom(progress.step, -1) };
    case 'redo':
      return { ...progress, step: event.step };
  }
}
