import { useState, type ReactNode } from 'react';
import type { ClassRequest } from '../../domain/classes/request';
import { useClassPlan } from '../../hooks/classes/useClassPlan';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { Screen } from '../common/Screen';
import { ResumeNotice } from '../interruption/ResumeNotice';
import { NewStepsNotice } from '../steps/NewStepsNotice';
import { ChangeNotices } from './ChangeNotices';
import { ClassGone } from './ClassGone';
import { ClassHeading } from './ClassHeading';
import { KeepButton } from './KeepButton';
import { OfflineNotice } from './OfflineNotice';
import { SlotList, type SwapHandler } from './SlotList';
import { StartButton } from './StartButton';

interface ClassOverviewProps {
  request: ClassRequest;
  overline?: string;
  /** Takes the place of the heart or the Save button in the top bar. */
  actions?: ReactNode;
  /** Makes a swap last. Without it, a swap holds for this one class. */
  onSwap?: SwapHandler;
  /** Buttons and notices under the title. */
  children?: ReactNode;
}

/** The page that shows any class before it starts. */
export function ClassOverview({ request: asked, overline, actions, onSwap, children }: ClassOverviewProps) {
  const startClass = useStartClass();
  // Swaps belong to the request that they were made in, so another mix begins without them.
  const [swapped, setSwapped] = useState({ from: asked, request: asked });
  const request = swapped.from === asked ? swapped.request : asked;
  const planned = useClassPlan(request);
  if (planned.status === 'gone') return <ClassGone actions={actions} />;

  const swapThisTime: SwapHandler = (original, replacement) =>
    setSwapped({ from: asked, request: { ...request, swaps: { ...request.swaps, [original.id]: replacement.id } } });
  // An exercise that could not be replaced still gets its question: leave it out, or keep it in?
  const announced = planned.slots.every(({ change }) => change !== 'unsuited');

  return (
    <Screen
      exit="back"
      scroll={false}
      actions={actions ?? <KeepButton plan={planned.plan} />}
      footer={<StartButton locked={planned.status === 'locked'} onPress={() => startClass(request, { announced })} />}
    >
      <SlotList
        planned={planned}
        onSwap={onSwap ?? swapThisTime}
        header={
          <>
            <ClassHeading plan={planned.plan} overline={overline} />
            {children}
            <ResumeNotice request={request} />
            <ChangeNotices planned={planned} />
            <OfflineNotice plan={planned.plan} />
            <NewStepsNotice exercises={planned.plan.exercises} />
          </>
        }
      />
    </Screen>
  );
}
