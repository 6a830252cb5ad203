import { startTestServer } from '../../../server/testing';
import { startTestHome } from '../../../testing/testHome';
import { promotion, publish } from '../../services/promotions/testing/publish';

const tell = message => process.connected && process.send(message);

/** The server and a simulated home, kept apart from the phone's poorer globals. */
async function main() {
  const server = await startTestServer();
  const home = await startTestHome(server);
  await publish(server, promotion('faster'));
  const { send, download } = home.phone.ports;
  const downloads = new Map();

  const calls = {
    label: () => home.phone.label,
    addContract: server.addContract,
    mailedCode: server.mailedCode,
    setFaults: home.setFaults,
    send,
    download({ url, taskId }) {
      downloads.set(taskId, new AbortController());
      return download({
        url,
        signal: downloads.get(taskId).signal,
        onProgress: written => tell({ progress: { taskId, written } }),
      });
    },
    cancel: taskId => downloads.get(taskId)?.abort(),
  };
  process.on('message', async ({ id, name, argument }) => {
    tell({ id, result: await calls[name](argument) });
  });
  process.on('disconnect', () => home.close().finally(server.close));
  tell('ready');
}

void main();
