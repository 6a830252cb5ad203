import { parseArgs } from 'node:util';
import type { AnalysisRun } from '../contract/analysis';
import { postcodeField } from '../contract/outage';
import { t } from '../src/i18n';
import { headlineOf } from '../src/services/analysis/headline';
import { runAnalysis } from '../src/services/analysis/runAnalysis';
import { createApi } from '../src/services/api/api';
import { createRouterAccess } from '../src/services/router/access';
import { parseRouterUrl } from '../src/services/router/address';
import { openStorage } from '../src/services/storage/storage';
import { computerAsDevice } from './computerDevice';
import { UsageError } from './usage';

const HELP = `Usage: connection-helper check --router URL --server URL --server-address URL

Runs the app's connection analysis from this computer.
  --router URL          The router's TR-064 or UPnP description, by IP address
  --server URL          The server by name
  --server-address URL  The server by IP address
  --postcode CODE       For outages that affect only some areas
  --json                Print the analysis as JSON

The exit code is 0 whenever the analysis ran, whatever it found.`;

function baseUrl(option: string, value: string | undefined) {
  if (!value || !/^https?:\/\/[^?#]+$/i.test(value) || !URL.canParse(value)) {
    throw new UsageError(`--${option} needs an http or https URL.\n\n${HELP}`);
  }
  return value.replace(/\/+$/, '');
}

export async function run(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      router: { type: 'string' },
      server: { type: 'string' },
      'server-address': { type: 'string' },
      postcode: { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(HELP);
    return;
  }
  const descriptionUrl = baseUrl('router', values.router);
  const serverUrl = baseUrl('server', values.server);
  const probeAddressUrl = baseUrl('server-address', values['server-address']);
  const routerUrl = parseRouterUrl(descriptionUrl);
  if (!routerUrl) {
    throw new UsageError(
      '--router needs an http URL with a private, link-local or loopback IP address.',
    );
  }
  const { postcode = null } = values;
  if (postcode !== null && !postcodeField().isValidSync(postcode)) {
    throw new UsageError('--postcode needs 3 to 10 letters and digits.');
  }

  const device = computerAsDevice(routerUrl.host);
  const access = createRouterAccess(device, await openStorage(device));
  const result = await runAnalysis(
    {
      device,
      addresses: { serverUrl, probeUrl: serverUrl, probeAddressUrl },
      api: createApi(device.send, serverUrl),
      router: {
        discover: async (_wifi, signal) => ({
          client: await access
            .connectTo(descriptionUrl, signal)
            .catch(() => null),
          isOther: false,
          probablyDenied: false,
        }),
      },
      permissions: { findMissing: async () => null },
      homeWifi: { matches: async () => false },
    },
    postcode,
  );
  if (result) {
    console.log(values.json ? JSON.stringify(result, null, 2) : toText(result));
  }
}

function toText(analysis: AnalysisRun) {
  const { title, explanation } = headlineOf(analysis);
  const rows = analysis.checks.map(check =>
    [
      check.code.padEnd(12),
      (check.result === 'pass' && check.problemCode
        ? 'warning'
        : check.result
      ).padEnd(7),
      `${check.durationMs} ms`.padStart(8),
      check.detail,
    ].join('  '),
  );
  const overall = t(`analysis.overall.${analysis.overall}`);
  const cause = analysis.cause ? ` (${analysis.cause})` : '';
  return [...rows, '', `${overall}: ${title}${cause}`, explanation].join('\n');
}
