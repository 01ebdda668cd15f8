import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Milestone } from '../../domain/progress/milestones';
import { ListRow } from '../common/ListRow';
import { MilestoneMedal } from './MilestoneMedal';
import { MilestoneStatus } from './MilestoneStatus';

interface MilestoneRowProps {
  milestone: Milestone;
  /** Replaces the date or progress bar under the requirement. */
  note?: ReactNode;
}

export function MilestoneRow({ milestone, note }: MilestoneRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<MilestoneMedal milestone={milestone} />}
      title={t(`progress.milestones.names.${milestone.id}`)}
      subtitle={t(`progress.milestones.requirements.${milestone.metric}`, { count: milestone.threshold })}
      note={note ?? <MilestoneStatus milestone={milestone} />}
    />
  );
}
