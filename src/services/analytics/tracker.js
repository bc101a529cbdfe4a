// The one door to analytics. Only the install id and a name from this list get through.
const EVENT_NAMES = new Set([
  'palette_saved',
  'palette_exported',
  'kit_saved',
  'pdf_exported',
  'purchase_completed',
  'support_video_watched',
]);

export function createTracker(sink) {
  let installId = null;
  return {
    /** Null, as at the start and after opting out, stops all tracking. */
    identify(id) {
      installId = id;
    },

    async track(eventName) {
      if (!installId || !EVENT_NAMES.has(eventName)) return;
      try {
        await sink.send({ installId, eventName });
      } catch {
        // Analytics must never get in the user's way.
      }
    },
  };
}
