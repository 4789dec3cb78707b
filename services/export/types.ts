import type { View } from 'react-native';

export type PixelSize = { width: number; height: number };

/** A temporary PNG file. Its owner deletes it with `ImageCapture.deleteImage`. */
export type ImageFile = PixelSize & { uri: string };

export interface ImageCapture {
  /** Captures a laid-out, opaque view as a PNG of exactly `size`. */
  captureView(view: View, size: PixelSize): Promise<ImageFile>;
  /** Writes the image at `uri` as a PNG of exactly `size`, and deletes the source. */
  resizeImage(uri: string, size: PixelSize): Promise<ImageFile>;
  deleteImage(uri: string): void;
}

/** A file to hand to another app. `fileName` comes from `toSafeFileName`. */
export type OutgoingFile =
  { type: 'png'; fileName: string; uri: string } | { type: 'json'; fileName: string; text: string };

export type PickedTextFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

/** The methods reject when a read or write fails; `isStorageFullError` classifies the rejection. */
export interface FileSharing {
  /** True where the share sheet has no Files target, so that the app offers `saveToFiles` beside it. */
  readonly canSaveToFiles: boolean;
  /** Resolves when the share sheet closes, also when the user cancels it. */
  shareFile(file: OutgoingFile): Promise<void>;
  saveToPhotos(file: OutgoingFile & { type: 'png' }): Promise<'saved' | 'permissionDenied'>;
  /** Asks for a directory and writes the file into it. */
  saveToFiles(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /** Asks for a file of any type, and reads it as UTF-8 unless it is larger than `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile>;
  /** Deletes the export files that earlier launches left behind. */
  deleteTemporaryFiles(): void;
}
