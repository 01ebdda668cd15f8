import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { GoEasyPicker } from './GoEasyPicker';

/** Shows what the learner goes easy on, and opens the picker in a sheet. */
export function GoEasyRow() {
  const { t } = useTranslation();
  const concerns = useAppSelector(selectConcerns);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon="hand-left-outline"
        title={t('goEasy.title')}
        subtitle={joinFacts(concerns.map((concern) => t(`goEasy.choices.${concern}`))) || t('goEasy.nothing')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={close} title={t('goEasy.title')}>
        <GoEasyPicker untitled />
        <Button label={t('common.actions.done')} onPress={close} />
      </Sheet>
    </>
  );
}
