export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickTextFile(): Promise<PickedFile | null>;
  /** Opens the share sheet, from which the user can save or send the file. */
  shareFile(file: TextFile): Promise<void>;
}
