/** What a base pack holds: the keys of its `files` in the catalogue. */
export interface BasePackContents<File> {
  coastline: File;
  places: File;
  closedAreas: File;
  /** Absent when the source has no tide tables. */
  tides?: File;
}
