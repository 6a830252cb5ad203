import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { dependencies } from '../../package.json';
import { connectEmbedded } from '../database/embedded';

const CACHE = join(__dirname, '../../node_modules/.cache/test-server');
const PRISTINE = join(CACHE, `pglite-${dependencies['@electric-sql/pglite']}`);

export interface TestStorage {
  dataDir: string;
  databaseUrl?: string;
  remove(): Promise<void>;
}

export const removeFolder = (folder: string) =>
  rm(folder, { recursive: true, force: true });

/** An empty database: at TEST_DATABASE_URL if that is set, else embedded. */
export function createTestStorage(): Promise<TestStorage> {
  const url = process.env.TEST_DATABASE_URL;
  return url ? createPostgresStorage(url) : createEmbeddedStorage();
}

export async function createEmbeddedStorage(): Promise<TestStorage> {
  if (!existsSync(PRISTINE)) {
    await createPristine();
  }
  const dataDir = await mkdtemp(join(tmpdir(), 'test-server-'));
  await cp(PRISTINE, dataDir, { recursive: true });
  return { dataDir, remove: () => removeFolder(dataDir) };
}

/** Parallel runs each build a draft, and the first rename wins. */
async function createPristine() {
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(join(CACHE, 'draft-'));
  const deaf = { onNotification() {}, onResumed() {} };
  await (await connectEmbedded(draft, deaf)).close();
  await rename(draft, PRISTINE).catch(async error => {
    await removeFolder(draft);
    if (!existsSync(PRISTINE)) {
      throw error;
    }
  });
}

export async function createPostgresStorage(
  adminUrl: string,
): Promise<TestStorage> {
  async function administer(statement: string) {
    const client = new Client(adminUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    dataDir: '',
    databaseUrl: new URL(`/${name}`, adminUrl).href,
    remove: () => administer(`drop database ${name} with (force)`),
  };
}
