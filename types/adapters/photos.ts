export interface PhotoAdapters {}
