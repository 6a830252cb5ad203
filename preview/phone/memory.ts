/** One of the phone's stores, as a namespace in the browser's localStorage. */
function namespace(prefix: string) {
  const keys = () =>
    Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    read: async (name: string) => localStorage.getItem(prefix + name),
    readAll: async (): Promise<Record<string, string>> =>
      Object.fromEntries(
        keys().map(key => [key.slice(prefix.length), localStorage[key]]),
      ),
    write: async (name: string, value: string) =>
      localStorage.setItem(prefix + name, value),
    remove: async (name: string) => localStorage.removeItem(prefix + name),
    removeAll: async () => keys().forEach(key => localStorage.removeItem(key)),
  };
}

export const phoneStorage = namespace('storage:');
export const phoneKeychain = namespace('keychain:');
