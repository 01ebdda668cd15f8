import type { Tone } from '../../theme/tokens';
import type { IconName } from '../common/Icon';
import { IconChip } from '../common/IconChip';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface CardHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** A line of explanation. */
  children: string;
}

export function CardHeading({ icon, tone, title, children }: CardHeadingProps) {
  return (
    <Row>
      <IconChip icon={icon} tone={tone} />
      <Column gap="xxs" fill>
        <Text preset="strong" role="heading">
          {title}
        </Text>
        <Text preset="caption" color="muted">
          {children}
        </Text>
      </Column>
    </Row>
  );
}
