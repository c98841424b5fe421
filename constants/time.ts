/** The server enforces the same limit on `durationMin`. */
export const MAX_ENTRY_DURATION_MIN = 16 * 60;
/** From this elapsed time on, a timer was probably left running. */
export const LONG_TIMER_MIN = 12 * 60;
export const DEFAULT_START_TIME = '07:00';
export const BREAK_PRESETS_MIN = [0, 30, 45];
export const MAX_RETURN_COMMENT_LENGTH = 1000;
/** Longer than the gap between the two halves of a double tap. */
export const TAP_COOLDOWN_MS = 600;
