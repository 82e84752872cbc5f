/** A JPEG with a long edge of at most 1600 px. */
export interface PickedPhoto {
  uri: string;
}

export interface PhotoPicker {
  /** Resolves to an empty array when the user cancels. Needs no permission. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
}
