import { Text } from './Text';

/** A line of short facts. A line may break after a dot, never before one. */
export function joinFacts(facts: readonly string[]): string {
  return facts.join('\u00A0· ');
}

export function Facts({ of }: { of: readonly string[] }) {
  return (
    <Text preset="caption" color="muted">
      {joinFacts(of)}
    </Text>
  );
}
