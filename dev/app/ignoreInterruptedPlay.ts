/**
 * A browser rejects `play()` with an AbortError if `pause()` follows before playback starts. The web builds of
 * expo-video and expo-audio discard that promise, so Expo's error overlay would report the harmless rejection.
 */
export function ignoreInterruptedPlay(): void {
  function handleRejection(event: PromiseRejectionEvent) {
    const error: unknown = event.reason;
    if (!(error instanceof DOMException && error.name === 'AbortError' && error.message.includes('play()'))) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  addEventListener('unhandledrejection', handleRejection, { capture: true });
}
