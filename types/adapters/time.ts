export interface TimeAdapters {}
