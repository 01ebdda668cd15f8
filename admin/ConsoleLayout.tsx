import { useMemo } from 'react';
import type { Overview } from '../src/domain/admin/overview';
import { hasErrorCode } from './client';
import { QueryBoundary } from './components/QueryBoundary';
import { Sidebar } from './components/Sidebar';
import { DraftIndexContext, indexOverview } from './draftIndex';
import { ExerciseEditor } from './exercises/ExerciseEditor';
import { ExercisesPage } from './exercises/ExercisesPage';
import { ProgrammeEditor } from './programmes/ProgrammeEditor';
import { ProgrammesPage } from './programmes/ProgrammesPage';
import { HistoryPage } from './publishing/HistoryPage';
import { PublicationPage } from './publishing/PublicationPage';
import { PublishPage } from './publishing/PublishPage';
import { RollbackPage } from './publishing/RollbackPage';
import { useOverviewQuery } from './queries';
import { useRoute, type Route } from './route';
import { NotAnEditorPage, SessionExpiredPage } from './session/AccessPages';
import { SpreadsheetPage } from './spreadsheet/SpreadsheetPage';
import { TermEditor } from './terms/TermEditor';
import { TermsPage } from './terms/TermsPage';

function RoutePage({ section, id, detail }: Route) {
  switch (section) {
    case 'exercises':
      return id ? <ExerciseEditor id={id} focusedField={detail} /> : <ExercisesPage />;
    case 'programmes':
      return id ? <ProgrammeEditor id={id} focusedField={detail} /> : <ProgrammesPage />;
    case 'terms':
      return id ? <TermEditor id={id} focusedField={detail} /> : <TermsPage />;
    case 'spreadsheet':
      return <SpreadsheetPage />;
    case 'publish':
      return <PublishPage />;
    case 'history':
      if (!Number(id)) return <HistoryPage />;
      return detail === 'rollback' ? <RollbackPage number={Number(id)} /> : <PublicationPage number={Number(id)} />;
  }
}

function DraftPages({ route, overview }: { route: Route; overview: Overview }) {
  const index = useMemo(() => indexOverview(overview), [overview]);
  return (
    <DraftIndexContext value={index}>
      <RoutePage key={route.id} {...route} />
    </DraftIndexContext>
  );
}

export function ConsoleLayout() {
  const route = useRoute();
  const query = useOverviewQuery();
  if (hasErrorCode(query.error, 'unauthenticated', 'account-deleted')) return <SessionExpiredPage />;
  if (hasErrorCode(query.error, 'forbidden')) {
    return <NotAnEditorPage isChecking={query.isFetching} onCheck={() => void query.refetch()} />;
  }
  // Once the overview has loaded, each page reports the failures of its own queries.
  const error = query.data ? null : query.error;
  return (
    <div className="console-layout">
      <Sidebar current={route.section} changeCount={query.data?.changeCount ?? 0} />
      <main>
        <QueryBoundary query={{ ...query, error }}>
          {(overview) => <DraftPages route={route} overview={overview} />}
        </QueryBoundary>
      </main>
    </div>
  );
}
