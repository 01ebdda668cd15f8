import { useTranslation } from 'react-i18next';
import type { ResolvedVariant } from '../../domain/adaptation/resolveVariant';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { Badge } from '../common/Badge';

/** Marks a row whose exercise plays in its easier variant, lacks that variant offline, or raises a concern. */
export function VariantBadges({ resolved: { variant, variantReason, concerns } }: { resolved: ResolvedVariant }) {
  const { t } = useTranslation();
  const formatConcerns = useConcernNames();
  return (
    <>
      {concerns.length > 0 && (
        <Badge tone="danger" label={t('classes.changes.takeCare', { concerns: formatConcerns(concerns) })} />
      )}
      {variant === 'easier' && <Badge tone="success" label={t('classes.variants.easier')} />}
      {variant === 'standard' && variantReason === 'offline' && (
        <Badge tone="muted" label={t('classes.variants.easierNotDownloaded')} />
      )}
    </>
  );
}
