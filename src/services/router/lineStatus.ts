import { REQUEST_TIMEOUT_MS } from '../ports/http';
import { withScope } from '../tasks';
import {
  connectionServices,
  type Description,
  type Service,
  servicesNamed,
} from './description';
import { isRouterError, RouterError } from './errors';
import { interpretLine, type LineReadings } from './lineReadings';
import { callWithoutLogin, type Outputs } from './soap';
import type { RouterDevice } from './transport';

/** How long the other reads may take once the line's state is known. */
const STRAGGLER_MS = 800;

export interface LineSources {
  tr064: Description | null;
  igd(signal: AbortSignal): Promise<Description>;
}

/** Sends every read at once, and judges by those that answer in time. */
export const readLineStatus = (
  device: RouterDevice,
  { tr064, igd }: LineSources,
  parent?: AbortSignal,
) =>
  withScope(parent, async signal => {
    const readings: LineReadings = {
      isFritzBox: false,
      links: [],
      sessions: [],
      addOn: null,
      dsl: null,
      diagnosis: null,
    };
    const failures: unknown[] = [];
    let onDecided: () => void;
    const decided = new Promise<void>(resolve => (onDecided = resolve));

    async function read(
      service: Service | undefined,
      action: string,
      keep: (outputs: Outputs) => void,
    ) {
      if (service) {
        await callWithoutLogin(device, { service, action, signal }).then(
          keep,
          error => failures.push(error),
        );
      }
      if (interpretLine(readings)) {
        onDecided();
      }
    }

    function readEach(
      services: Service[],
      action: string,
      replies: (Outputs | null)[],
    ) {
      replies.push(...services.map(() => null));
      return services.map((service, index) =>
        read(service, action, outputs => (replies[index] = outputs)),
      );
    }

    function readIgd(description: Description) {
      const links = servicesNamed(description, 'WANCommonInterfaceConfig');
      const sessions = connectionServices(description);
      readings.isFritzBox = description.isFritzBox;
      return Promise.all([
        ...readEach(links, 'GetCommonLinkProperties', readings.links),
        ...readEach(sessions, 'GetStatusInfo', readings.sessions),
        description.isFritzBox &&
          read(links[0], 'GetAddonInfos', got => (readings.addOn = got)),
      ]);
    }

    const [dsl] = tr064 ? servicesNamed(tr064, 'WANDSLInterfaceConfig') : [];
    const allAnswered = await Promise.race([
      Promise.all([
        igd(signal).then(readIgd, error => failures.push(error)),
        read(dsl, 'X_AVM-DE_GetDSLInfo', got => (readings.dsl = got)),
        read(
          dsl,
          'X_AVM-DE_GetDSLDiagnoseInfo',
          got => (readings.diagnosis = got),
        ),
      ]).then(() => true),
      decided.then(() => device.clock.sleep(STRAGGLER_MS, signal)),
      device.clock.sleep(REQUEST_TIMEOUT_MS, signal),
    ]);

    if (parent?.aborted) {
      throw new RouterError('cancelled');
    }
    const status = interpretLine(readings);
    if (status) {
      return status;
    }
    if (!allAnswered) {
      throw new RouterError('timeout');
    }
    throw (
      failures.find(error => isRouterError(error) && error.retryable) ??
      failures[0] ??
      new RouterError('bad_reply')
    );
  });
