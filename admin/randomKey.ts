/** `crypto.randomUUID` is unavailable over plain HTTP, and too long for an element key. */
export function createRandomKey(): string {
  return Array.from(crypto.getRandomValues(new Uint16Array(3)), (part) => part.toString(36)).join('');
}
