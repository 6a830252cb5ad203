import { array, boolean, type InferType, number, object, string } from 'yup';
import { textField } from '../../../contract/fields';
import { t } from '../../i18n';
import { isoNow } from '../clock';
import type { Device } from '../ports';
import { randomId } from '../randomId';
import type { Storage } from '../storage/storage';
import { MeasurementError } from './errors';

export const MAX_ROOMS = 30;
const MAX_NAME_LENGTH = 60;

const measurementSchema = object({
  /** Null when neither the phone nor the router tells. */
  rssiDbm: number().nullable().defined(),
  /** The signal is worked out from the router's reading. */
  estimated: boolean().required(),
  band: string().oneOf(['2.4', '5', '6']).nullable().defined(),
  downMbps: number().required(),
  measuredAt: string().required(),
  rating: string().oneOf(['good', 'fair', 'poor']).required(),
});

const roomSchema = object({
  id: string().required(),
  name: string().required(),
  measurement: measurementSchema.nullable().defined(),
});

const sessionSchema = object({
  id: string().required(),
  name: string().required(),
  createdAt: string().required(),
  rooms: array(roomSchema).required(),
});

export type RoomMeasurement = InferType<typeof measurementSchema>;
export type Room = InferType<typeof roomSchema>;
export type MeasurementSession = InferType<typeof sessionSchema>;

export const nameField = () =>
  textField(MAX_NAME_LENGTH).trim().required(t('optimize.errors.no_name'));

export const roomNameField = (rooms: Room[]) =>
  nameField().test('new', t('optimize.errors.name_taken'), name =>
    rooms.every(room => room.name.toLowerCase() !== name?.toLowerCase()),
  );

/** The saved sessions, newest first. Each holds its own rooms. */
export function openSessions(device: Device, storage: Storage) {
  const store = storage.open<MeasurementSession[]>({
    key: 'measurementSessions',
    schema: array(sessionSchema).required(),
    initial: [],
  });

  const change = (
    id: string,
    edit: (session: MeasurementSession) => Partial<MeasurementSession>,
  ) =>
    store.update(all =>
      all.map(one => (one.id === id ? { ...one, ...edit(one) } : one)),
    );

  return {
    store,

    async create(name: string) {
      const session = {
        id: randomId(device),
        name: nameField().validateSync(name),
        createdAt: isoNow(device.clock),
        rooms: [],
      };
      await store.update(all => [session, ...all]);
      return session.id;
    },

    rename: (id: string, name: string) =>
      change(id, () => ({ name: nameField().validateSync(name) })),

    remove: (id: string) =>
      store.update(all => all.filter(one => one.id !== id)),

    async addRoom(sessionId: string, typedName: string) {
      const id = randomId(device);
      await change(sessionId, ({ rooms }) => {
        if (rooms.length >= MAX_ROOMS) {
          throw new MeasurementError('too_many_rooms');
        }
        const name = roomNameField(rooms).validateSync(typedName);
        return { rooms: [...rooms, { id, name, measurement: null }] };
      });
      return id;
    },

    removeRoom: (sessionId: string, roomId: string) =>
      change(sessionId, ({ rooms }) => ({
        rooms: rooms.filter(room => room.id !== roomId),
      })),

    record: (sessionId: string, roomId: string, measurement: RoomMeasurement) =>
      change(sessionId, ({ rooms }) => ({
        rooms: rooms.map(room =>
          room.id === roomId ? { ...room, measurement } : room,
        ),
      })),
  };
}
