const MEGABYTE = 1024 * 1024;

/** A larger document opens only online. */
export const MAX_OFFLINE_DOCUMENT_BYTES = 50 * MEGABYTE;
/** A larger document waits for Wi-Fi or a tap. */
export const MAX_METERED_PREFETCH_BYTES = 5 * MEGABYTE;
