/** One callback for each mounted field. It returns false when the field has no uncommitted text. */
const discardCallbacks = new Set<() => boolean>();

/** Returns the function that unregisters `discard`. */
export function registerTypedText(discard: () => boolean): () => void {
  discardCallbacks.add(discard);
  return () => void discardCallbacks.delete(discard);
}

/** Drops the text being typed in a measurement field. Returns false when there is none. */
export function discardTypedText(): boolean {
  return [...discardCallbacks].some((discard) => discard());
}
