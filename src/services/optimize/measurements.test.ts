import { startWorld } from '../../../testing/world';

let world;
beforeAll(async () => {
  world = await startWorld({ lineMbps: 30 });
}, 60_000);
afterAll(() => world.close());

async function openRoom(options) {
  const home = await world.reset(options);
  const { services } = await world.launchApp();
  const { measurements } = services;
  const sessionId = await measurements.create('Flat');
  const roomId = await measurements.addRoom(sessionId, 'Kitchen');
  return {
    ...services,
    home,
    sessionId,
    roomId,
    measure: signal => measurements.measure(sessionId, roomId, signal),
    saved: () => measurements.sessions.get()[0].rooms[0].measurement,
  };
}

const sessionsAfterRestart = async () =>
  (await world.launchApp()).services.measurements.sessions.get();

describe('sessions', () => {
  test('keep their names and results across a restart', async () => {
    const { measurements, sessionId, measure } = await openRoom();
    const measurement = await measure();
    await measurements.rename(sessionId, '  Upstairs {{x}} ');
    expect(await sessionsAfterRestart()).toMatchObject([
      { name: 'Upstairs {{x}}', rooms: [{ name: 'Kitchen', measurement }] },
    ]);
  });

  test.each(['remove', 'clear'])('%s leaves no room behind', async action => {
    const { measurements, sessionId } = await openRoom();
    await measurements[action](sessionId);
    expect(await sessionsAfterRestart()).toEqual([]);
  });

  test('hold 30 rooms, even when more are added at once', async () => {
    const { measurements, sessionId, roomId } = await openRoom();
    const added = await Promise.allSettled(
      Array.from({ length: 30 }, (_, index) =>
        measurements.addRoom(sessionId, `Room ${index}`),
      ),
    );
    expect(added.flatMap(one => one.reason?.kind ?? [])).toEqual([
      'too_many_rooms',
    ]);
    await measurements.removeRoom(sessionId, roomId);
    await measurements.addRoom(sessionId, 'Attic');
    expect(measurements.sessions.get()[0].rooms).toHaveLength(30);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'at most 60 characters'],
    [' kitchen', 'already has a room'],
  ])('refuse the room name "%s"', async (name, message) => {
    const { measurements, sessionId } = await openRoom();
    await expect(measurements.addRoom(sessionId, name)).rejects.toThrow(
      message,
    );
  });

  test('stay deleted when a measurement ends afterwards', async () => {
    const { measurements, sessionId, measure } = await openRoom();
    await Promise.all([measure(), measurements.remove(sessionId)]);
    expect(await sessionsAfterRestart()).toEqual([]);
  });
});

describe('the signal', () => {
  test.each([
    ['ghz2', '2.4'],
    ['ghz5', '5'],
  ])('is the phone’s own on Android, on %s', async (radio, band) => {
    const phone = { signalDbm: -65, band: radio };
    const { measure } = await openRoom({ phone });
    expect(await measure()).toMatchObject({
      rssiDbm: -65,
      estimated: false,
      band,
      rating: 'fair',
    });
  });

  test('is the router’s estimate on iOS, with the band once logged in', async () => {
    const phone = { platform: 'ios', signalDbm: -75 };
    const { measure, router, home } = await openRoom({ phone });
    const estimate = { rssiDbm: -75, estimated: true, rating: 'poor' };
    expect(await measure()).toMatchObject({ ...estimate, band: null });
    await router.logIn(await router.find(), home.router.state.login.password);
    expect(await measure()).toMatchObject({ ...estimate, band: '5' });
  });

  test.each(['router_not_found', 'router_hangs', 'permission_denied'])(
    'is unknown on iOS with %s, and the speed gives the rating',
    async fault => {
      const { measure, home } = await openRoom({ phone: { platform: 'ios' } });
      await home.setFaults([fault]);
      expect(await measure()).toMatchObject({
        rssiDbm: null,
        estimated: false,
        band: null,
        rating: 'fair',
      });
    },
  );
});

describe('the earlier result stays', () => {
  test.each([
    ['no_wifi', 'no_wifi'],
    ['line_down', 'unreachable'],
    ['no_route', 'unreachable'],
    ['large_transfers_stall', 'unreachable'],
    ['server_html', 'intercepted'],
    ['server_oversized', 'intercepted'],
  ])('after %s, although mobile data is on', async (fault, kind) => {
    const { measure, saved, home } = await openRoom();
    const earlier = await measure();
    await home.setFaults([fault]);
    await expect(measure()).rejects.toMatchObject({ kind });
    expect(saved()).toEqual(earlier);
  });

  test.each(['captive_portal', 'portal_page'])('behind %s', async fault => {
    const { measure, saved, home } = await openRoom();
    await home.setFaults([fault]);
    await expect(measure()).rejects.toThrow(/unreachable|intercepted/);
    expect(saved()).toBeNull();
  });

  test.each([
    ['cancelled', ({ leaving }) => leaving.abort()],
    ['cut_off', ({ home }) => home.phone.update({ wifiOn: false })],
  ])('when the download is %s midway', async (kind, interrupt) => {
    const { measure, saved, home, device } = await openRoom();
    const leaving = new AbortController();
    const { download } = device;
    device.download = request =>
      download({
        ...request,
        onProgress(bytes) {
          request.onProgress(bytes);
          if (bytes > 6_000_000) {
            interrupt({ home, leaving });
          }
        },
      });
    await expect(measure(leaving.signal)).rejects.toMatchObject({ kind });
    expect(saved()).toBeNull();
  });
});
