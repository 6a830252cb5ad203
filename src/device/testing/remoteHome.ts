import { fork } from 'node:child_process';
import { once } from 'node:events';
import { DeviceEventEmitter, Platform } from 'react-native';
import { nativeHttp } from './blobUtil';

let child;
let calls = 0;
const waiting = new Map();

/** Calls one of the functions in homeProcess.ts. */
export const askHome = (name, argument?) =>
  new Promise(resolve => {
    waiting.set(++calls, resolve);
    if (child.connected) {
      child.send({ id: calls, name, argument });
    }
  });

export async function startRemoteHome() {
  child = fork(require.resolve('./homeProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  await once(child, 'message');
  child.on('message', ({ id, result, progress }) =>
    progress ? emit('Progress', progress) : waiting.get(id)(result),
  );
}

export async function stopRemoteHome() {
  child.disconnect();
  await once(child, 'exit');
}

// iOS sends its events as JSON text.
const emit = (name, event) =>
  DeviceEventEmitter.emit(
    `ReactNativeBlobUtil${name}`,
    Platform.OS === 'ios' ? JSON.stringify(event) : event,
  );

/** blob-util's native half. It opens no socket: the simulator answers everything. */
export const httpToHome = {
  ...nativeHttp,
  cancelRequest: taskId => askHome('cancel', taskId),
  async fetchBlob(options, taskId, method, url, headers, body, callback) {
    const { path, wifiOnly, trusty: selfSigned } = options;
    const via = wifiOnly ? 'wifi' : 'any';
    const reply = await (path
      ? askHome('download', { url, taskId })
      : askHome('send', { url, method, headers, body, via, selfSigned }));
    if (reply.failure) {
      return callback(reply.failure);
    }
    emit('State', { taskId, status: reply.status, headers: reply.headers });
    callback(null, path ? 'path' : 'utf8', path ?? reply.body);
  },
};
