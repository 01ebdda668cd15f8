import { joinFacts } from '../../i18n/joinFacts';
import { Text } from './Text';
import { useIsLargeText } from './windowLayout';

export function Facts({ of }: { of: readonly string[] }) {
  const isLargeText = useIsLargeText();
  return (
    <Text preset="caption" color="muted">
      {isLargeText ? of.join('\n') : joinFacts(of)}
    </Text>
  );
}
