/** By its prefix, because React Native's URL class misreads some addresses. */
export const isHttps = (url: string) => /^https:\/\/[^\s/\\]/i.test(url);
