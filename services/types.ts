import type { Diagnostics } from './diagnostics/types';
import type { Entitlements } from './entitlements/entitlements';
import type { GlCapture } from './export/glCapture';
import type { FileSharing, ImageCapture } from './export/types';
import type { Haptics } from './haptics/types';
import type { SpeechRecognizer } from './speech/types';
import type { Database } from './storage/database';
import type { WindowLayout } from './windowLayout/types';

/** Everything that the app needs from the device. An entry point passes one implementation to `<App>`. */
export type Services = {
  database: Database;
  diagnostics: Diagnostics;
  entitlements: Entitlements;
  fileSharing: FileSharing;
  glCapture: GlCapture;
  haptics: Haptics;
  imageCapture: ImageCapture;
  speechRecognizer: SpeechRecognizer;
  windowLayout: WindowLayout;
};
