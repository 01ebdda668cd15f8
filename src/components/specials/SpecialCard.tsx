import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Programme } from '../../domain/catalogue/programme';
import type { ClassRequest } from '../../domain/classes/request';
import { needsPremium } from '../../domain/goals/goalDays';
import { localize } from '../../domain/language';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useLanguage } from '../../i18n/I18nProvider';
import { space } from '../../theme/tokens';
import { FavouriteButton } from '../classes/FavouriteButton';
import { Badge, LockBadge } from '../common/Badge';
import { Card } from '../common/Card';
import { Facts } from '../common/Facts';
import { IconButton } from '../common/IconButton';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { DownloadBadge } from '../downloads/DownloadBadge';

interface SpecialCardProps {
  special: Programme;
  /** The small form for a row, without buttons of its own. */
  compact?: boolean;
}

/** A tap starts the class. */
export function SpecialCard({ special, compact }: SpecialCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startClass = useStartClass();
  const premium = useHasPremium();
  const title = localize(special.title, useLanguage());
  const request: ClassRequest = { source: 'special', programmeId: special.id };
  const facts = useClassFacts(request);

  const cover = (
    <ProgrammeCover programme={special}>
      {needsPremium(special, premium) && <LockBadge />}
      {special.isFree && !premium && <Badge label={t('common.free')} tone="success" />}
    </ProgrammeCover>
  );

  return (
    <View style={styles.grow}>
      <Card picture={cover} onPress={() => startClass(request)} style={styles.grow}>
        <Column gap="xs">
          <Text preset={compact ? 'strong' : 'heading'}>{title}</Text>
          <Facts of={compact ? facts : [...facts, t(`common.levels.${special.level}`)]} />
          <DownloadBadge target={{ kind: 'special', id: special.id }} />
        </Column>
      </Card>
      {!compact && (
        <Column gap="sm" style={styles.corner}>
          <FavouriteButton kind="favouriteSpecials" id={special.id} name={title} variant="card" />
          <IconButton
            icon="list"
            label={t('specials.details', { title })}
            variant="card"
            color="accent"
            onPress={() => navigation.navigate('ClassPreview', { request })}
          />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  corner: { position: 'absolute', top: space.sm, right: space.sm, pointerEvents: 'box-none' },
});
