import { DeviceEventEmitter } from 'react-native';
import { openSocket } from './socket';

jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
    addListener() {},
    removeListeners() {},
  },
}));
const NativeSockets = jest.requireMock(
  'react-native/Libraries/WebSocket/NativeWebSocketModule',
).default;
global.WebSocket = jest.requireActual(
  'react-native/Libraries/WebSocket/WebSocket',
).default;

const URL = 'wss://help.provider.example/ws/cases';
const headers = { Authorization: 'Bearer token' };
let socket, events, id;

const fromNative = (name, fields = {}) =>
  DeviceEventEmitter.emit(`websocket${name}`, { id, ...fields });

beforeEach(() => {
  jest.clearAllMocks();
  events = [];
  socket = openSocket({
    url: URL,
    headers,
    onOpen: () => events.push('open'),
    onMessage: text => events.push(text),
    onClose: code => events.push(code),
  });
  id = NativeSockets.connect.mock.lastCall[3];
});

test('carries headers, text and the close code', () => {
  expect(NativeSockets.connect).toHaveBeenCalledWith(
    URL,
    null,
    { headers },
    id,
  );
  socket.send('too early');
  fromNative('Open');
  socket.send('hello');
  fromNative('Message', { type: 'binary', data: 'AAAA' });
  fromNative('Message', { type: 'text', data: 'Grüße' });
  fromNative('Closed', { code: 4401 });
  socket.send('too late');
  expect(NativeSockets.send.mock.calls).toEqual([['hello', id]]);
  expect(events).toEqual(['open', 'Grüße', 4401]);
});

test('a failure that Android reports twice closes once', () => {
  fromNative('Failed', { message: 'client is null' });
  fromNative('Closed', { code: 0 });
  expect(events).toEqual([1006]);
});

test('a socket that opens after it was closed is closed again', () => {
  socket.close();
  fromNative('Open');
  fromNative('Message', { type: 'text', data: 'unwanted' });
  fromNative('Closed', { code: 1000 });
  expect(NativeSockets.close).toHaveBeenCalledTimes(2);
  expect(events).toEqual([]);
});
