import { useState, type ReactNode } from 'react';
import type { ClassRequest } from '../../domain/classes/request';
import { useClassPlan } from '../../hooks/classes/useClassPlan';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { Screen } from '../common/Screen';
import { ResumeNotice } from '../interruption/ResumeNotice';
import { NewStepsNotice } from '../steps/NewStepsNotice';
import { BookmarkButton } from './BookmarkButton';
import { ChangeNotices } from './ChangeNotices';
import { ClassGone } from './ClassGone';
import { ClassHeading } from './ClassHeading';
import { OfflineNotice } from './OfflineNotice';
import { SlotList, type SwapHandler } from './SlotList';
import { StartButton } from './StartButton';

interface ClassOverviewProps {
  request: ClassRequest;
  overline?: string;
  /** Replaces the `BookmarkButton` in the top bar. */
  actions?: ReactNode;
  /** Persists a swap. Without it, swaps are kept in this component's state. */
  onSwap?: SwapHandler;
  /** Buttons and notices under the title. */
  children?: ReactNode;
}

/** The page that shows any class before it starts. */
export function ClassOverview({ request: baseRequest, overline, actions, onSwap, children }: ClassOverviewProps) {
  const startClass = useStartClass();
  // Swaps belong to the request that they were made in, so a new `request` prop discards them.
  const [swapped, setSwapped] = useState({ from: baseRequest, request: baseRequest });
  const request = swapped.from === baseRequest ? swapped.request : baseRequest;
  const planned = useClassPlan(request);
  if (planned.status === 'gone') return <ClassGone actions={actions} />;

  const applyLocalSwap: SwapHandler = (original, replacement) =>
    setSwapped({
      from: baseRequest,
      request: { ...request, swaps: { ...request.swaps, [original.id]: replacement.id } },
    });
  // With an unsuited exercise, `ClassChanges` must still open to ask whether to leave it out.
  const announced = planned.slots.every(({ change }) => change !== 'unsuited');

  return (
    <Screen
      exit="back"
      scroll={false}
      actions={actions ?? <BookmarkButton plan={planned.plan} />}
      footer={<StartButton locked={planned.status === 'locked'} onPress={() => startClass(request, { announced })} />}
    >
      <SlotList
        planned={planned}
        onSwap={onSwap ?? applyLocalSwap}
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
