import type { RouterClient } from '../router/types';
import { configure } from './configure';
import {
  askForPassword,
  findRouter,
  isLineDown,
  listAccounts,
  type Listing,
  serialFor,
} from './look';
import { activate, refreshFromProvider } from './provider';
import { isBlind } from './record';
import { accountStage, type Consent, Halt, type Run } from './run';
import type { Stage } from './types';
import { closingStage, portingOf } from './view';

interface Home {
  client: RouterClient | null;
  listing: Listing | null;
  serial: string;
}

async function lookAtHome(run: Run): Promise<Home> {
  const client = await findRouter(run);
  const serial = serialFor(client, run.record());
  const goesOnUnseen = isBlind(run.record()) && serial !== '';
  if (!client && !goesOnUnseen) {
    const byHand = !run.record().line || !run.router.saved.get();
    throw new Halt({ name: 'router_unreachable', byHand });
  }
  const listing = await listAccounts(run, client);
  if (!listing && !goesOnUnseen) {
    const lacksPhone = client?.configurable && !client.hasTelephony;
    throw new Halt({
      name: 'router_unsuitable',
      reason: lacksPhone ? 'no_telephony' : 'not_configurable',
      serialNeeded: !client?.identity.serial,
    });
  }
  return { client, listing, serial };
}

async function sendCode(run: Run, { client, listing, serial }: Home) {
  const { byHand, refusal } = run.record();
  if (listing?.freeSlots.length === 0 && !byHand) {
    throw new Halt({ name: 'no_free_slot', missing: 1 });
  }
  if (await isLineDown(run, client)) {
    throw new Halt({ name: 'line_down' });
  }
  const activationCode = await run.secrets.readCode();
  if (!activationCode) {
    throw new Halt({ name: 'code', refusal });
  }
  return activate(run, { activationCode, routerSerial: serial });
}

async function askProvider(run: Run, home: Home, consent?: Consent) {
  const answer = await refreshFromProvider(run);
  const { line } = run.record();
  if (!line) {
    return sendCode(run, home);
  }
  const routerSerial = home.serial;
  if (portingOf(line)?.due === false) {
    return answer;
  }
  if (line.serial !== routerSerial) {
    if (!consent?.move || consent.serial !== routerSerial) {
      throw new Halt({ name: 'on_other_router' });
    }
    // What the old router could not do says nothing about this one.
    await run.save({
      moveTo: routerSerial,
      ...(home.listing && { byHand: null }),
    });
    return activate(run, { routerSerial, moveToThisRouter: true });
  }
  return line.porting ? activate(run, { routerSerial }) : answer;
}

/**
 * Goes as far as it can without the customer. Every run starts from what the
 * provider and the router say now, so it may be cut off at any point.
 */
export async function advance(
  run: Run,
  onRouter: (serial: string) => void,
  consent?: Consent,
): Promise<Stage> {
  const notReady = accountStage(run.account.current.get());
  if (notReady) {
    return notReady;
  }
  // Waiting for the day needs no router.
  if (run.record().line?.porting) {
    await refreshFromProvider(run);
    const waiting = portingOf(run.record().line);
    if (waiting && !waiting.due) {
      return { name: 'porting', startsOn: waiting.startsOn, overdue: false };
    }
  }
  const home = await lookAtHome(run);
  const { client, listing, serial } = home;
  onRouter(serial);
  const answer = await askProvider(run, home, consent);
  const { line, byHand, entered } = run.record();
  const porting = portingOf(line);
  if (porting) {
    const { startsOn, overdue } = porting;
    return { name: 'porting', startsOn, overdue };
  }
  if (line?.serial !== serial) {
    return { name: 'on_other_router' };
  }
  if (client && listing) {
    const replace = (consent?.serial === serial && consent.replace) || [];
    const job = { client, line, settings: answer?.settings ?? [], replace };
    return configure(run, job).catch(askForPassword(client));
  }
  run.saw('unreadable');
  return entered
    ? closingStage(run.record(), 'you')
    : { name: 'by_hand', reason: byHand ?? 'not_configurable' };
}
