/** Joins `facts` with a middle dot. The line can break only after a dot. */
export function joinFacts(facts: readonly string[]): string {
  return facts.join('\u00A0· ');
}
