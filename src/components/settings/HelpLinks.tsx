import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { LinkRow } from './LinkRow';

export function HelpLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contactEmail } = useServices().links;
  return (
    <ListGroup title={t('settings.groups.help')}>
      <ListRow icon="school-outline" title={t('settings.method.title')} onPress={() => navigation.navigate('Method')} />
      <ListRow icon="medkit-outline" title={t('safety.title')} onPress={() => navigation.navigate('SafetyNote')} />
      {contactEmail ? (
        <LinkRow
          icon="mail-outline"
          title={t('settings.contact')}
          subtitle={contactEmail}
          url={`mailto:${contactEmail}`}
        />
      ) : null}
      <ListRow
        icon="information-circle-outline"
        title={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
