export type Bytes = AsyncIterable<Uint8Array>;

/** Where an import gets the city's rows. */
export interface CitySource {
  name: string;
  /** One or more CSV documents, each with its own header. */
  documents(): AsyncIterable<Bytes> | Iterable<Bytes>;
  /** Present where the source can tell that it was read whole. Throws if it was not. */
  confirm?(rowsRead: number): Promise<void>;
}
