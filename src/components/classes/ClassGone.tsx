import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogueGate } from '../common/CatalogueGate';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function ClassGone({ actions }: { actions?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen exit="back" actions={actions}>
      <CatalogueGate>
        <EmptyState icon="albums-outline" title={t('classes.gone.title')} message={t('classes.gone.message')} />
      </CatalogueGate>
    </Screen>
  );
}
