import { request } from 'node:http';
import { DeviceEventEmitter, Platform } from 'react-native';

/**
 * Stands in for the native half of react-native-blob-util, over real sockets.
 * The library's own JavaScript runs on top of it.
 */
const tasks = new Map();

export const nativeHttp = {
  hasWifi: true,
  options: [],

  /** Sizes by path. A cancelled download leaves its file. */
  files: new Map(),

  getConstants: () => ({ CacheDir: '/cache' }),
  unlink(path, callback) {
    nativeHttp.files.delete(path);
    callback(null);
  },
  addListener() {},
  removeListeners() {},
  enableProgressReport() {},
  fetchBlobForm() {},

  cancelRequest(taskId) {
    tasks.get(taskId)?.destroy();
    tasks.delete(taskId);
  },

  fetchBlob(options, taskId, method, url, headers, body, callback) {
    nativeHttp.options.push(options);
    const ios = Platform.OS === 'ios';
    if (options.wifiOnly && !nativeHttp.hasWifi) {
      setTimeout(callback, 0, 'No available WiFi connections.');
      return;
    }
    const typed = Object.keys(headers).some(name =>
      /^content-type$/i.test(name),
    );
    const payload = ios && body && !typed ? Buffer.from(body, 'base64') : body;

    const start = (target, mayRepeat) => {
      const call = request(target, { method, headers, agent: false });
      tasks.set(taskId, call);
      call.setTimeout(options.timeout ?? 60_000, () => call.destroy());
      call.on('error', error =>
        // Android sends a failed request once more, unless it was cancelled.
        mayRepeat && tasks.has(taskId)
          ? start(target, false)
          : callback(error.message),
      );
      call.on('response', response =>
        response.headers.location && options.followRedirect !== false
          ? start(new URL(response.headers.location, target), false)
          : receive(response, taskId, options.path, callback),
      );
      call.end(payload);
    };
    start(url, !ios);
  },
};

function receive(response, taskId, path, callback) {
  const ios = Platform.OS === 'ios';
  const { statusCode: status, rawHeaders } = response;
  const headers = {};
  for (let at = 0; at < rawHeaders.length; at += 2) {
    headers[rawHeaders[at]] = rawHeaders[at + 1];
  }
  DeviceEventEmitter.emit('ReactNativeBlobUtilState', {
    taskId,
    status,
    headers,
  });

  const total = Number(response.headers['content-length'] ?? -1);
  const chunks = [];
  let received = 0;
  response.on('data', chunk => {
    received += chunk.length;
    if (path) {
      nativeHttp.files.set(path, received);
    } else {
      chunks.push(chunk);
    }
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', {
      taskId,
      total,
      // A reply of unknown length is counted only in Android's memory.
      written: (ios || path) && total < 0 ? 0 : received,
    });
  });
  response.on('error', error => callback(error.message));
  response.on('end', () => {
    if (path) {
      return callback(null, 'path', path, { status });
    }
    const bytes = Buffer.concat(chunks);
    const type = Buffer.from(bytes.toString()).equals(bytes)
      ? 'utf8'
      : 'base64';
    callback(null, type, bytes.toString(type), ios ? { status } : undefined);
  });
}
