export interface Photo {
  /** Also the media id on the server. */
  id: string;
  /** The file in the user's unsent directory, relative to the document directory. */
  path: string | null;
  /** Null until the upload is confirmed. */
  url: string | null;
}

/** A photo in a draft or an outbox item. */
export interface LocalPhoto extends Photo {
  path: string;
}
