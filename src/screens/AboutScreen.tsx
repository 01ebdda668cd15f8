import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { LinkRow } from '../components/settings/LinkRow';
import { useServices } from '../context/ServicesContext';

const PIANO_LICENSE_URL = 'https://creativecommons.org/licenses/by/3.0/';

const LINKS = [
  { name: 'website', icon: 'globe-outline' },
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { links } = useServices();

  const linkRows = LINKS.flatMap(({ name, icon }) => {
    const url = links[name];
    return url ? <LinkRow key={name} icon={icon} title={t(`settings.links.${name}`)} url={url} /> : [];
  });

  const getCreditText = (topic: 'dancer' | 'voice' | 'text' | 'piano' | 'fonts') => ({
    title: t(`settings.about.${topic}.title`),
    subtitle: t(`settings.about.${topic}.body`),
  });

  return (
    <Screen exit="back" title={t('settings.about.title')}>
      <ListGroup title={t('settings.about.credits')}>
        <ListRow icon="brush-outline" {...getCreditText('dancer')} />
        <ListRow icon="chatbubble-outline" {...getCreditText('voice')} />
        <ListRow icon="create-outline" {...getCreditText('text')} />
        <LinkRow icon="musical-notes-outline" {...getCreditText('piano')} url={PIANO_LICENSE_URL} />
        <ListRow icon="text-outline" {...getCreditText('fonts')} />
      </ListGroup>
      {linkRows.length > 0 && <ListGroup>{linkRows}</ListGroup>}
    </Screen>
  );
}
