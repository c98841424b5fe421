import type { components } from './api';

/** The server's schemas by name, for example `Schemas['OrderCreate']`. */
export type Schemas = components['schemas'];

export type Colleague = Schemas['Colleague'];
export type CurrentUser = Schemas['CurrentUser'];
export type Machine = Schemas['Machine'];
export type Order = Schemas['Order'];
export type TimeEntry = Schemas['TimeEntry'];

/** The server's error codes, and those of failures that the app detects itself. */
export type ErrorCode = Schemas['ErrorCode'] | 'no_connection' | 'timeout' | 'storage_full';
