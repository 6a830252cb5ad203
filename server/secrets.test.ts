import { sql } from 'kysely';
import { decryptSipPassword, encryptSipPassword } from './secrets';
import { startTestServer, TEST_SETTINGS } from './testing';
import { openTestDatabase } from './testing/helpers';
import { createTestStorage } from './testing/storage';

const { secretKey, deskToken } = TEST_SETTINGS;

test('a SIP password opens only unchanged and with its key', () => {
  const encrypted = encryptSipPassword(secretKey, 'pässword');
  const changed = (encrypted[0] === 'A' ? 'B' : 'A') + encrypted.slice(1);
  expect(decryptSipPassword(secretKey, encrypted)).toBe('pässword');
  expect(encryptSipPassword(secretKey, 'pässword')).not.toBe(encrypted);
  expect(() => decryptSipPassword(secretKey, changed)).toThrow();
  expect(() => decryptSipPassword('ab'.repeat(32), encrypted)).toThrow();
});

async function everyRow(storage) {
  const { db, close } = await openTestDatabase(storage);
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    rows.push(await sql`select * from ${sql.table(name)}`.execute(db));
  }
  await close();
  return JSON.stringify(rows.map(result => result.rows));
}

test('no code, password or token is readable in logs or the database', async () => {
  const storage = await createTestStorage();
  const { dataDir, databaseUrl } = storage;
  const server = await startTestServer({ dataDir, databaseUrl });
  try {
    const { contract, token, request } = await server.addCustomer();
    const { email, activation_code, sip_password } = contract;
    const wrongCode = 'WRONGCODE123';
    for (const activationCode of [
      wrongCode,
      `${activation_code}!`,
      activation_code,
    ]) {
      await request('POST', '/landline/activate', {
        activationCode,
        routerSerial: 'SERIAL1',
      });
    }
    await request('GET', '/landline');
    await server.request('POST', '/auth/otp/request', { email });
    const unusedCode = server.mailedCode(email);
    await server.close();

    const written = (await everyRow(storage)) + server.logs.join();
    expect(written).toContain('SERIAL1');
    expect(written).toContain('/landline/activate');
    for (const secret of [
      activation_code,
      wrongCode,
      sip_password,
      token,
      deskToken,
      secretKey,
    ]) {
      expect(written).not.toContain(secret);
    }
    // Six digits may occur by chance within a time, or be a process id.
    expect(written).not.toMatch(
      new RegExp(`(?<!\\d|"pid":)${unusedCode}(?!\\d)`),
    );
  } finally {
    await server.close();
    await storage.remove();
  }
});
