import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeClassOffer } from '../components/builder/FreeClassOffer';
import { MixNotice } from '../components/builder/MixNotice';
import { ClassOverview } from '../components/classes/ClassOverview';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import type { ClassRequest } from '../domain/classes/request';
import { useBuiltClass } from '../hooks/classes/useBuiltClass';
import { useHasPremium } from '../hooks/subscription/useEntitlement';
import { useAppSelector } from '../state/hooks';
import { selectOnline } from '../state/selectors/deviceStatus';
import type { ScreenProps } from '../types/routes';

export function BuiltClassScreen({ route, navigation }: ScreenProps<'BuiltClass'>) {
  const { t } = useTranslation();
  const { choice } = route.params;
  const online = useAppSelector(selectOnline);
  const premium = useHasPremium();
  const { playable, withPremium, remix } = useBuiltClass(choice);
  const [freeOnly, setFreeOnly] = useState(false);
  const mix = freeOnly ? playable : (withPremium ?? playable);
  const name = t(`builder.focuses.${choice.focus}`);
  const request = useMemo(
    (): ClassRequest => ({ source: 'custom', name, exerciseIds: mix.exercises.map(({ id }) => id) }),
    [mix, name],
  );

  if (mix.exercises.length === 0) {
    return (
      <Screen exit="back">
        <EmptyState
          icon={online ? 'options-outline' : 'cloud-offline-outline'}
          title={t('builder.empty.title')}
          message={t(online ? 'builder.empty.message' : 'builder.empty.offline')}
          action={{ label: t('builder.empty.action'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <ClassOverview request={request} overline={t(`common.levels.${choice.level}`)}>
      <Button label={t('builder.anotherMix')} icon="shuffle" variant="secondary" compact onPress={remix} />
      {withPremium && !premium && <FreeClassOffer free={playable} taken={freeOnly} onChange={setFreeOnly} />}
      <MixNotice mix={mix} minutes={choice.minutes} />
    </ClassOverview>
  );
}
