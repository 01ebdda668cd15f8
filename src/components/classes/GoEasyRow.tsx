import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { selectPreferences } from '../../state/selectors/learner';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { GoEasyPicker } from './GoEasyPicker';
import { StartEasierRow } from './StartEasierRow';

/** Shows what the learner goes easy on, and opens the picker and the `startEasier` switch in a sheet. */
export function GoEasyRow() {
  const { t } = useTranslation();
  const concerns = useAppSelector(selectConcerns);
  const { startEasier } = useAppSelector(selectPreferences);
  const labels: string[] = concerns.map((concern) => t(`goEasy.choices.${concern}`));
  if (startEasier) labels.push(t('goEasy.easierVersions'));
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon="hand-left-outline"
        title={t('goEasy.title')}
        subtitle={joinFacts(labels) || t('goEasy.nothing')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={close} title={t('goEasy.title')}>
        <GoEasyPicker untitled />
        <ListGroup>
          <StartEasierRow />
        </ListGroup>
        <Button label={t('common.actions.done')} onPress={close} />
      </Sheet>
    </>
  );
}
