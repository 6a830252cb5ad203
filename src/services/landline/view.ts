import { allIn, inState } from './numbers';
import type { LandlineRecord, Line } from './record';
import type { Sighting } from './run';
import type {
  Facts,
  FactState,
  LandlineView,
  NumberView,
  Silence,
  Stage,
  Status,
} from './types';

/** By the provider's calendar, never the phone's. */
export function portingOf(line: Line | null) {
  if (!line?.porting || !line.startsOn) {
    return null;
  }
  const { startsOn, today } = line;
  return { startsOn, due: startsOn <= today, overdue: startsOn < today };
}

/** A number that stays silent after its porting date has not arrived. */
export function silentStage(
  { line, wasPorting }: LandlineRecord,
  silence: Silence = { cause: 'unexplained' },
): Stage {
  const isLate = wasPorting && silence.cause === 'unexplained';
  return isLate && line?.startsOn && line.startsOn < line.today
    ? { name: 'porting', startsOn: line.startsOn, overdue: true }
    : { name: 'not_registered', ...silence };
}

export const closingStage = (
  { test }: LandlineRecord,
  confirmedBy: 'router' | 'you',
): Stage =>
  test === 'passed'
    ? { name: 'done', confirmedBy }
    : { name: 'test_call', step: test };

function numbersOf(line: Line | null, sighting: Sighting): NumberView[] {
  if (Array.isArray(sighting)) {
    return sighting;
  }
  const known = line?.accounts.length
    ? line.accounts.map(({ number }) => number)
    : [line?.phoneNumber];
  return known.flatMap(number =>
    number ? [{ number, state: 'unchecked' }] : [],
  );
}

/** The router's word on registration. */
function wordOf(sighting: Sighting) {
  if (!Array.isArray(sighting)) {
    return sighting;
  }
  if (allIn(sighting, 'registered')) {
    return 'yes';
  }
  return allIn(sighting, 'registered', 'held') ? 'unreadable' : 'no';
}

function statusOf(record: LandlineRecord, sighting: Sighting): Status {
  const { line, refusal, codeSent, gaveUp, test } = record;
  if (!line) {
    return refusal ? 'failed' : codeSent ? 'pending' : 'none';
  }
  const word = wordOf(sighting);
  const tested = test === 'passed';
  if (word === 'yes' || (word === 'unreadable' && tested)) {
    return 'active';
  }
  if (gaveUp || (tested && word === 'no')) {
    return 'failed';
  }
  return tested ? 'unchecked' : 'pending';
}

const firstOf = (candidates: Partial<Record<FactState, unknown>>) =>
  (['done', 'unreadable', 'running', 'failed'] as const).find(
    state => candidates[state],
  ) ?? 'open';

const WRITE_OBSTACLES: Stage['name'][] = ['not_confirmed', 'settings_lost'];

function factsOf(
  record: LandlineRecord,
  sighting: Sighting,
  stage: Stage,
): Facts {
  const word = wordOf(sighting);
  const work = stage.name === 'working' && stage.work;
  const isHeld = Array.isArray(sighting)
    ? inState(sighting, 'missing', 'other_settings').length === 0
    : record.wasHeld || (sighting === 'unreadable' && record.entered);
  return {
    codeAccepted: firstOf({
      done: record.line,
      running: work === 'asking_provider',
      failed: record.refusal,
    }),
    settingsHeld: firstOf({
      done: isHeld,
      running: work === 'writing' || stage.name === 'press_button',
      failed:
        WRITE_OBSTACLES.includes(stage.name) ||
        record.wasHeld ||
        record.byHand === 'refused',
    }),
    registered: firstOf({
      done: word === 'yes',
      unreadable: word === 'unreadable',
      running: stage.name === 'registering',
      failed: stage.name === 'not_registered' || record.gaveUp,
    }),
    testCall: firstOf({
      done: record.test === 'passed' && word !== 'no',
      running: stage.name === 'test_call',
    }),
  };
}

function reminderOf(
  { line, started, test, refusal }: LandlineRecord,
  status: Status,
): LandlineView['reminder'] {
  const porting = portingOf(line);
  if (porting) {
    return { kind: 'porting', ...porting };
  }
  const isOpen = started && (test !== 'passed' || status === 'failed');
  return isOpen && refusal?.reason !== 'no_phone_service'
    ? { kind: 'unfinished' }
    : null;
}

export function viewOf(
  record: LandlineRecord,
  sighting: Sighting,
  stage: Stage,
): LandlineView {
  const status = statusOf(record, sighting);
  return {
    stage,
    status,
    facts: factsOf(record, sighting, stage),
    numbers: numbersOf(record.line, sighting),
    reminder: reminderOf(record, status),
    moved: record.moveTo === record.line?.serial,
  };
}
