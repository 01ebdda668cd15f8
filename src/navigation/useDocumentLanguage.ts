/** A phone has no document. Controls set `accessibilityLanguage` instead. */
export function useDocumentLanguage(): void {}
