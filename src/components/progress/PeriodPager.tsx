import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface PeriodPagerProps {
  /** The group of strings that labels the buttons. */
  period: 'calendar' | 'week';
  title: string;
  subtitle: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPage: (offset: -1 | 1) => void;
}

export function PeriodPager({ period, title, subtitle, hasPrevious, hasNext, onPage }: PeriodPagerProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t(`progress.${period}.previous`)}
        disabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      <Column gap="xxs" fill accessible aria-live="polite">
        <Text preset="strong" centered>
          {title}
        </Text>
        <Text preset="caption" color="muted" centered>
          {subtitle}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t(`progress.${period}.next`)}
        disabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </Row>
  );
}
