export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  photoUri: string;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /**
   * POSTs the photo as the multipart field `file`. Resolves for every HTTP status, and rejects on
   * a network error.
   */
  uploadPhoto(request: UploadRequest): Promise<UploadResponse>;
}
