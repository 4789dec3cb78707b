import { useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/components/hooks/useServices';
import type { PlanSheet } from '@/rendering/drawing/sheet';
import type { CreateImage } from './useExportImage';

/** Pass `viewRef` and `handleLayout` to `SheetCaptureView`. `captureSheet` is null until that view has been laid out. */
export function useSheetCapture(sheet: PlanSheet | null) {
  const { imageCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  if (!sheet && isLaidOut) setIsLaidOut(false);

  const captureSheet = useMemo((): CreateImage | null => {
    if (!sheet || !isLaidOut) return null;
    return async () => {
      await waitForPaint();
      if (!viewRef.current) throw new Error('The sheet view was unmounted before its capture.');
      return imageCapture.captureView(viewRef.current, sheet.pixelSize);
    };
  }, [sheet, isLaidOut, imageCapture]);

  return { captureSheet, viewRef, handleLayout: () => setIsLaidOut(true) };
}

/** A commit reaches the native views on the next frame, and they have drawn by the one after. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}
