export interface MapAdapters {}
