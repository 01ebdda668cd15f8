import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeClassOffer } from '../components/builder/FreeClassOffer';
import { ShortfallNotice } from '../components/builder/ShortfallNotice';
import { ClassOverview } from '../components/classes/ClassOverview';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import type { ClassRequest } from '../domain/classes/request';
import { useBuiltClass } from '../hooks/classes/useBuiltClass';
import type { ScreenProps } from '../types/routes';

export function BuiltClassScreen({ route, navigation }: ScreenProps<'BuiltClass'>) {
  const { t } = useTranslation();
  const { choice } = route.params;
  const { playable, withPremium, context, rebuild } = useBuiltClass(choice);
  const isBuiltOffline = context.offlineKeys !== null;
  const [prefersFree, setPrefersFree] = useState<boolean | null>(null);
  const isFreeShown = prefersFree ?? playable.isFilled;
  const built = withPremium && !isFreeShown ? withPremium : playable;
  const name = t(choice.type === 'workout' ? `builder.focuses.${choice.focus}` : `builder.names.${choice.type}`);
  const request = useMemo(
    (): ClassRequest => ({ source: 'custom', name, exerciseIds: built.exercises.map(({ id }) => id) }),
    [built, name],
  );

  if (built.exercises.length === 0) {
    return (
      <Screen exit="back">
        <EmptyState
          icon={isBuiltOffline ? 'cloud-offline-outline' : 'options-outline'}
          title={t('builder.empty.title')}
          message={t(isBuiltOffline ? 'builder.empty.offline' : 'builder.empty.message')}
          action={{ label: t('builder.empty.action'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const onlinePool = built === playable && !context.premium ? 'free' : 'all';
  return (
    <ClassOverview request={request} overline={t(`common.levels.${built.level}`)}>
      <Button label={t('builder.anotherMix')} icon="shuffle" variant="secondary" compact onPress={rebuild} />
      <ShortfallNotice built={built} choice={choice} pool={isBuiltOffline ? 'downloaded' : onlinePool} />
      {withPremium && <FreeClassOffer freeClass={playable} isFreeShown={isFreeShown} onChange={setPrefersFree} />}
    </ClassOverview>
  );
}
