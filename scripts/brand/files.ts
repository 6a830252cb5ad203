/** New contents by path from the repository's root. */
export type Files = Record<string, string | Buffer>;
export type ReadFile = (path: string) => string;

export const json = (value: unknown) => `${JSON.stringify(value, null, 2)}\n`;
