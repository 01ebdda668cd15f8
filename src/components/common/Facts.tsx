import { Text } from './Text';
import { useIsLargeText } from './windowLayout';

/** A line of short facts. A line may break after a dot, never before one. */
export function joinFacts(facts: readonly string[]): string {
  return facts.join('\u00A0· ');
}

export function Facts({ of }: { of: readonly string[] }) {
  const isLargeText = useIsLargeText();
  return (
    <Text preset="caption" color="muted">
      {isLargeText ? of.join('\n') : joinFacts(of)}
    </Text>
  );
}
