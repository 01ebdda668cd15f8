import { useTranslation } from 'react-i18next';
import { CardGrid } from '../components/common/CardGrid';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { SpecialCard } from '../components/specials/SpecialCard';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useRefresh } from '../hooks/catalogue/useRefresh';
import type { ScreenProps } from '../types/routes';

export function SpecialsScreen({ navigation }: ScreenProps<'Specials'>) {
  const { t } = useTranslation();
  const { specials } = useCatalogue();
  const refresh = useRefresh();
  return (
    <Screen title={t('specials.title')} exit="back" onRefresh={refresh}>
      <CatalogueGate>
        {specials.length === 0 ? (
          <EmptyState
            icon="sparkles-outline"
            title={t('specials.empty')}
            message={t('specials.emptyMessage')}
            action={{ label: t('home.build.title'), onPress: () => navigation.replace('Builder') }}
          />
        ) : (
          <>
            <Text color="muted">{t('specials.intro')}</Text>
            <CardGrid>
              {specials.map((special) => (
                <SpecialCard key={special.id} special={special} />
              ))}
            </CardGrid>
          </>
        )}
      </CatalogueGate>
    </Screen>
  );
}
