/** In Unicode code points, as on the server. */
export const MAX_MESSAGE_LENGTH = 4000;
/** The newest messages of a conversation that the cache keeps. Also the server's page size. */
export const CACHED_MESSAGE_COUNT = 200;
export const OLDER_MESSAGES_PAGE_SIZE = 50;
export const MAX_DRAFT_PHOTO_COUNT = 10;
