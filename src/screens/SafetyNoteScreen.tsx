import { useTranslation } from 'react-i18next';
import { GoEasyPicker } from '../components/classes/GoEasyPicker';
import { Button } from '../components/common/Button';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { GoalConflictNotice } from '../components/goals/GoalConflictNotice';
import { PhoneVoiceOffer } from '../components/player/settings/PhoneVoiceOffer';
import type { ClassRequest } from '../domain/classes/request';
import { useStartClass } from '../hooks/classes/useStartClass';
import { setPreferences } from '../state/actions/records';
import { useAppDispatch } from '../state/hooks';
import type { ScreenProps } from '../types/routes';

const POINTS = [
  { topic: 'pain', icon: 'leaf-outline' },
  { topic: 'room', icon: 'expand-outline' },
  { topic: 'health', icon: 'medkit-outline' },
] as const;

export function SafetyNoteScreen({ route }: ScreenProps<'SafetyNote'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startClass = useStartClass();
  const firstClass = route.params?.request;

  function acceptAndStartClass(request: ClassRequest) {
    dispatch(setPreferences({ safetyNoteRead: true }));
    startClass(request, { replace: true });
  }

  return (
    <Screen
      title={t(firstClass ? 'safety.firstTitle' : 'safety.title')}
      exit="back"
      footer={
        firstClass && <Button label={t('safety.begin')} icon="play" onPress={() => acceptAndStartClass(firstClass)} />
      }
    >
      <ListGroup>
        {POINTS.map(({ topic, icon }) => (
          <ListRow key={topic} icon={icon} title={t(`safety.${topic}.title`)} subtitle={t(`safety.${topic}.body`)} />
        ))}
      </ListGroup>
      <GoEasyPicker />
      {firstClass?.source === 'goal' && <GoalConflictNotice goalId={firstClass.programmeId} />}
      {firstClass && <PhoneVoiceOffer />}
    </Screen>
  );
}
