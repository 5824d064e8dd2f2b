export const FILE_FORMAT = 'morning-journal';
export const FILE_VERSION = 1;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
