import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../../hooks/common/useOpenLink';
import { useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function SubscriptionTerms() {
  const { t } = useTranslation();
  const isGuest = useAppSelector(selectUid) === null;
  return (
    <Column gap="sm">
      {isGuest && <Paragraph text={t('paywall.signInFirst')} />}
      <Paragraph text={t('paywall.renewal')} />
      <Paragraph text={t('paywall.results')} />
      <Row gap="xs" wrap style={styles.links}>
        <LegalLink name="terms" />
        <LegalLink name="privacy" />
      </Row>
    </Column>
  );
}

function Paragraph({ text }: { text: string }) {
  return (
    <Text preset="caption" color="muted" centered>
      {text}
    </Text>
  );
}

function LegalLink({ name }: { name: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = useServices().links[name];
  if (!url) return null;
  return (
    <Button role="link" label={t(`settings.links.${name}`)} variant="text" compact onPress={() => openLink(url)} />
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
