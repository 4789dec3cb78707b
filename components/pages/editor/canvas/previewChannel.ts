import { useSyncExternalStore } from 'react';

/** Carries a drag's preview to the layer that draws it, bypassing the Redux store. */
export type PreviewChannel<Preview> = {
  getPreview: () => Preview | null;
  setPreview: (preview: Preview | null) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createPreviewChannel<Preview>(): PreviewChannel<Preview> {
  const listeners = new Set<() => void>();
  let currentPreview: Preview | null = null;
  return {
    getPreview: () => currentPreview,
    setPreview(preview) {
      if (preview === currentPreview) return;
      currentPreview = preview;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Renders the calling component on every preview. */
export function usePreview<Preview>(channel: PreviewChannel<Preview>): Preview | null {
  return useSyncExternalStore(channel.subscribe, channel.getPreview);
}

/** Renders the calling component only when the primitive that `selectValue` returns changes. */
export function usePreviewValue<Preview, Value extends string | number | boolean | null | undefined>(
  channel: PreviewChannel<Preview>,
  selectValue: (preview: Preview | null) => Value,
): Value {
  return useSyncExternalStore(channel.subscribe, () => selectValue(channel.getPreview()));
}
