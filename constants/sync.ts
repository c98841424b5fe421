export const REQUEST_TIMEOUT_MS = 20_000;
/** For the whole order list. A timeout covers the transfer: 1.8 MB at 50 kbit/s take 5 min. */
export const FULL_LIST_TIMEOUT_MS = 300_000;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
export const PULL_INTERVAL_MS = 60_000;
export const FULL_PULL_INTERVAL_MS = 24 * 60 * 60_000;
export const FIRST_RETRY_DELAY_MS = 1_000;
