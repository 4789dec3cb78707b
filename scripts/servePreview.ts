import { startPreviewServer } from './previewBuild';

void startPreviewServer();
