import type { CoreAdapters } from './core';
import type { MapAdapters } from './maps';
import type { PhotoAdapters } from './photos';
import type { TimeAdapters } from './time';

/** Everything that needs the phone or the network. Each entry point passes its implementations. */
export type Adapters = CoreAdapters & TimeAdapters & PhotoAdapters & MapAdapters;
