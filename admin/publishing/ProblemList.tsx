import { formatItemKey } from '../../src/domain/admin/item';
import type { Problem } from '../../src/domain/admin/problems';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { groupBy } from '../../src/domain/groupBy';
import { PagedList } from '../components/Pagination';
import { buildHref } from '../route';

function ItemProblems({ problems }: { problems: Problem[] }) {
  const [first] = problems;
  if (!first) return null;
  return (
    <li>
      <strong>{first.title}</strong> <span className="hint">{ITEM_NAMES[first.kind]}</span>
      <ul className="problems">
        {problems.map(({ kind, id, field, message }, index) => (
          <li key={index}>
            <a href={buildHref(kind, id, field)}>{message}</a>
          </li>
        ))}
      </ul>
    </li>
  );
}

export function ProblemList({ label, problems }: { label: string; problems: Problem[] }) {
  return (
    <PagedList
      label={label}
      rows={[...groupBy(problems, formatItemKey)]}
      renderRow={([key, itemProblems]) => <ItemProblems key={key} problems={itemProblems} />}
    />
  );
}
