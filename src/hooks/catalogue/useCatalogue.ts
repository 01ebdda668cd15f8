import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { EMPTY_CATALOGUE, type Catalogue } from '../../domain/catalogue/catalogue';
import { useLanguage } from '../../i18n/I18nProvider';

export function useCatalogueQuery() {
  return useQuery(useServices().serverData.createCatalogueQuery(useLanguage()));
}

/** Empty until the first catalogue has arrived. */
export function useCatalogue(): Catalogue {
  return useCatalogueQuery().data?.catalogue ?? EMPTY_CATALOGUE;
}
