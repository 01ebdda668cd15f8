import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../components/builder/ChoiceCard';
import { SplitsFinishRow } from '../components/builder/SplitsFinishRow';
import { GoEasyRow } from '../components/classes/GoEasyRow';
import { HiddenLink } from '../components/classes/HiddenLink';
import { SavedLink } from '../components/classes/SavedLink';
import { Button } from '../components/common/Button';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { ListGroup } from '../components/common/ListGroup';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { createDefaultChoice, type ClassChoice } from '../domain/builder/choice';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectPreferences, selectSettings } from '../state/selectors/learner';
import { selectOnline } from '../state/selectors/deviceStatus';
import { settingsChanged } from '../state/slices/settings';
import type { ScreenProps } from '../types/routes';

export function BuilderScreen({ navigation }: ScreenProps<'Builder'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const { exercises } = useCatalogue();
  const { level } = useAppSelector(selectPreferences);
  const choice = useAppSelector(selectSettings).builderChoice ?? createDefaultChoice(level);
  const saveChoice = (builderChoice: ClassChoice) => dispatch(settingsChanged({ builderChoice }));
  const buildButton = (
    <Button label={t('builder.build')} onPress={() => navigation.navigate('BuiltClass', { choice })} />
  );

  return (
    <Screen exit="back" title={t('builder.title')} footer={exercises.length > 0 && buildButton}>
      <CatalogueGate>
        {!online && <Notice tone="muted" icon="cloud-offline-outline" message={t('builder.offline')} />}
        <ChoiceCard choice={choice} onChange={saveChoice} />
        <ListGroup>
          <SplitsFinishRow choice={choice} onChange={saveChoice} />
          <GoEasyRow />
          <HiddenLink />
          <SavedLink />
        </ListGroup>
      </CatalogueGate>
    </Screen>
  );
}
