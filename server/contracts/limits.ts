const MIB = 1024 * 1024;

export const MAX_FILE_BYTES = 32 * MIB;
/** JSON is parsed in one go, during which the server answers nobody. */
export const MAX_JSON_BYTES = 4 * MIB;
export const MAX_ROWS = 200_000;
export const MAX_COLUMNS = 256;
export const MAX_ROW_BYTES = 16_384;
export const MAX_NUMBERS_PER_CONTRACT = 20;
