import type { ItemSummary } from '../../src/domain/admin/overview';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { EmptyCard, Page } from '../components/Page';
import { getPage, Pagination } from '../components/Pagination';
import { QueryBoundary } from '../components/QueryBoundary';
import { SearchBox } from '../components/SearchBox';
import { Select } from '../components/Select';
import { Table } from '../components/Table';
import { UnsavedNotice } from '../editing/UnsavedNotice';
import { formatNumber } from '../formats';
import { useOverviewQuery } from '../queries';
import { buildHref, NEW_ITEM, SECTION_NAMES } from '../route';
import type { ListFilter } from './filters';
import { COMMON_COLUMNS, ItemRow, type RowLayout } from './ItemRow';
import { RemovedItems } from './RemovedItems';
import { INITIAL_LIST_STATE, useListState } from './useListState';
import { useSearch } from './useSearch';

const PAGE_SIZE = 50;

interface ItemTableProps<Summary> extends RowLayout<Summary> {
  summaries: readonly Summary[];
  filters: ListFilter<Summary>[];
}

function ItemTable<Summary extends ItemSummary>({
  list: { state, setState, saveReturnPosition },
  summaries,
  filters,
  ...layout
}: ItemTableProps<Summary> & { list: ReturnType<typeof useListState> }) {
  const { kind } = layout;
  const results = useSearch(summaries, state.searchText);
  const applyFilters = (applied: ListFilter<Summary>[]) =>
    results.filter((summary) =>
      applied.every(({ label, predicates }) => predicates[state.filters[label] ?? '']?.(summary) ?? true),
    );
  const page = getPage(applyFilters(filters), state.offset, PAGE_SIZE);
  const columns = { ...layout.columns, ...COMMON_COLUMNS };

  function buildOptions(filter: ListFilter<Summary>) {
    const candidates = applyFilters(filters.filter((other) => other !== filter));
    return Object.fromEntries(
      Object.entries(filter.predicates).map(([name, predicate]) => [
        name,
        `${name} (${formatNumber(candidates.filter(predicate).length)})`,
      ]),
    );
  }

  return (
    <>
      <div className="row filters">
        <SearchBox
          label="Search in any language"
          value={state.searchText}
          onChange={(searchText) => setState({ ...state, searchText, offset: 0 })}
        />
        {filters.map((filter) => (
          <Select
            key={filter.label}
            aria-label={filter.label}
            nullLabel={filter.nullLabel}
            options={buildOptions(filter)}
            value={state.filters[filter.label] ?? null}
            onChange={(name) => setState({ ...state, filters: { ...state.filters, [filter.label]: name }, offset: 0 })}
          />
        ))}
      </div>
      {page.rows.length === 0 ? (
        <EmptyCard
          icon="search"
          title={`No ${ITEM_NAMES[kind]} matches`}
          description="Try fewer words, or another filter."
          actions={<Button onClick={() => setState(INITIAL_LIST_STATE)}>Show all {kind}</Button>}
        />
      ) : (
        <Table label={`Table of ${kind}`} columns={['Name', ...Object.keys(columns)]}>
          {page.rows.map((summary) => (
            <ItemRow key={summary.id} {...layout} columns={columns} summary={summary} onOpen={saveReturnPosition} />
          ))}
        </Table>
      )}
      <Pagination label={kind} {...page.position} onChange={(offset) => setState({ ...state, offset })} />
    </>
  );
}

interface ItemListPageProps<Summary> extends ItemTableProps<Summary> {
  description: string;
  emptyDescription: string;
}

export function ItemListPage<Summary extends ItemSummary>(props: ItemListPageProps<Summary>) {
  const { description, emptyDescription, ...table } = props;
  const { kind, summaries } = table;
  const list = useListState(kind);
  const query = useOverviewQuery();
  const newItemLink = (
    <a className="button primary" href={buildHref(kind, NEW_ITEM)}>
      <Icon name="add" />
      New {ITEM_NAMES[kind]}
    </a>
  );
  return (
    <Page title={SECTION_NAMES[kind]} description={description} actions={newItemLink}>
      <UnsavedNotice kinds={[kind]} />
      <QueryBoundary query={query}>
        {() =>
          summaries.length > 0 ? (
            <ItemTable list={list} {...table} />
          ) : (
            <EmptyCard icon={kind} title={`No ${kind} yet`} description={emptyDescription} />
          )
        }
      </QueryBoundary>
      <RemovedItems kind={kind} />
    </Page>
  );
}
