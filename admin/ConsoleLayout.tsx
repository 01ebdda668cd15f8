import { useState } from 'react';
import { hasErrorCode } from './client';
import { Button } from './components/Button';
import { AuthPage } from './components/AuthPage';
import { QueryBoundary } from './components/QueryBoundary';
import { Sidebar } from './components/Sidebar';
import { ExerciseEditor } from './exercises/ExerciseEditor';
import { ExercisesPage, EMPTY_LIST_QUERY } from './exercises/ExercisesPage';
import { ProgrammeEditor } from './programmes/ProgrammeEditor';
import { ProgrammesPage } from './programmes/ProgrammesPage';
import { HistoryPage } from './publishing/HistoryPage';
import { PublishPage } from './publishing/PublishPage';
import { useDraft, type Draft } from './queries';
import { useRoute, type Route } from './route';
import { useSession } from './session/session';

function RoutePage({ route: { section, id, field }, draft }: { route: Route; draft: Draft }) {
  const [listQuery, setListQuery] = useState(EMPTY_LIST_QUERY);
  switch (section) {
    case 'exercises':
      return id ? (
        <ExerciseEditor key={id} id={id} focus={field} draft={draft} />
      ) : (
        <ExercisesPage draft={draft} listQuery={listQuery} onListQueryChange={setListQuery} />
      );
    case 'programmes':
      return id ? <ProgrammeEditor key={id} id={id} focus={field} draft={draft} /> : <ProgrammesPage draft={draft} />;
    case 'publish':
      return <PublishPage />;
    case 'history':
      return <HistoryPage />;
  }
}

export function ConsoleLayout() {
  const { email, signOut } = useSession();
  const route = useRoute();
  const draft = useDraft();
  if (hasErrorCode(draft.error, 'forbidden', 'unauthenticated', 'account-deleted')) {
    return (
      <AuthPage title="This desk is for editors">
        <p>You are signed in as {email}, who is not an editor. Ask whoever looks after Aplomb to make you one.</p>
        <div className="row">
          <Button variant="primary" busy={draft.isFetching} onClick={() => void draft.refetch()}>
            Check again
          </Button>
          <Button onClick={signOut}>Sign out</Button>
        </div>
      </AuthPage>
    );
  }
  return (
    <div className="console-layout">
      <Sidebar current={route.section} />
      <main>
        <QueryBoundary query={draft}>{(loaded) => <RoutePage route={route} draft={loaded} />}</QueryBoundary>
      </main>
    </div>
  );
}
