import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { setPreferences } from '../../src/state/actions/records';
import { createAuthoredExercise, createAuthoredProgramme, createAuthoredTerm } from '../support/builders';
import { createFakeServer } from '../support/fakeServer';
import { createReturningDevice, openApp, openTab, tap } from './support/openApp';

const published = {
  exercises: [
    createAuthoredExercise({
      id: 'fondu',
      title: { en: 'Slow fondu', ru: 'Медленное фондю' },
      setup: { en: 'Stand in third position.', ru: 'Встаньте в третью позицию.' },
      termIds: ['fondu', 'third'],
      isFree: true,
    }),
    createAuthoredExercise({ id: 'march', title: { en: 'Marching' }, isFree: true }),
    createAuthoredExercise({
      id: 'turn',
      kind: 'combination',
      title: { en: 'Double pirouette' },
      termIds: ['spotting'],
      isFree: false,
    }),
  ],
  programmes: [createAuthoredProgramme({ plan: [['march']] })],
  terms: [
    createAuthoredTerm({
      id: 'third',
      section: 'feet',
      name: { en: 'Third position', ru: 'Третья позиция' },
      french: 'Troisième position',
    }),
    createAuthoredTerm({
      id: 'fondu',
      section: 'barre',
      name: { en: 'Fondu' },
      french: 'Fondu',
      pronunciation: { en: 'fon-DEW' },
    }),
    createAuthoredTerm({ id: 'spotting', section: 'turns', name: { en: 'Spotting' } }),
  ],
};

async function openLibrary() {
  await openApp(await createReturningDevice({ server: createFakeServer({ published }) }));
  await openTab('Library');
}

async function openRussianLibrary() {
  const prepare = (store) => store.dispatch(setPreferences({ language: 'ru' }));
  await openApp(await createReturningDevice({ server: createFakeServer({ published }), prepare }));
  await openTab('Каталог');
}

async function searchGlossary(query) {
  await openLibrary();
  await tap('Glossary');
  fireEvent.changeText(screen.getByLabelText('Search the glossary'), query);
}

async function openGlossaryWithoutTerms({ online }) {
  const server = createFakeServer({ published: { ...published, terms: [] } });
  const device = await createReturningDevice({ server });
  device.online = online;
  await openApp(device);
  await openTab('Library');
  await tap('Glossary');
  return device;
}

describe('the glossary without terms', () => {
  it('says that none are published', async () => {
    await openGlossaryWithoutTerms({ online: true });
    expect(await screen.findByText('No terms yet')).toBeOnTheScreen();
  });

  it('says offline that it needs a connection', async () => {
    await openGlossaryWithoutTerms({ online: false });
    expect(screen.getByText('The glossary arrives the next time you are online.')).toBeOnTheScreen();
  });

  it('shows a loading state during a retry', async () => {
    const device = await openGlossaryWithoutTerms({ online: true });
    device.network = () => new Promise(() => {});
    await tap('Retry');
    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('the glossary', () => {
  it('opens offline from the cached catalogue', async () => {
    const device = await createReturningDevice({ server: createFakeServer({ published }) });
    device.online = false;
    await openApp(device);
    await openTab('Library');
    await tap('Glossary');
    await tap('Third position');
    expect(screen.getByText('Meaning of third')).toBeOnTheScreen();
  });

  it('lists only the terms that match the query', async () => {
    await searchGlossary('FOND');
    expect(await screen.findByText('1 term')).toBeOnTheScreen();
    expect(screen.queryByText('Spotting')).toBeNull();
    expect(screen.queryByText(/^No exact match/)).toBeNull();
  });

  it('labels a near match', async () => {
    await searchGlossary('fnodu');
    expect(await screen.findByText(/^No exact match/)).toBeOnTheScreen();
  });

  it('shows how to say a term', async () => {
    await searchGlossary('fondu');
    await tap('Fondu');
    expect(screen.getByText('Say it: fon-DEW')).toBeOnTheScreen();
  });

  it('offers to clear a query that matches nothing', async () => {
    await searchGlossary('zzzz');
    fireEvent.press(await screen.findByText('Clear search'));
    expect(await screen.findByText('Positions of the feet')).toBeOnTheScreen();
  });

  it('shows the French beside a Russian name', async () => {
    await openRussianLibrary();
    await tap('Словарь');
    expect(screen.getByRole('button', { name: /Третья позиция/ })).toHaveTextContent(/Troisième position/);
  });
});

describe('the exercise preview', () => {
  it('explains a term of the exercise', async () => {
    await openLibrary();
    await tap(/Slow fondu/);
    await tap('Third position');
    expect(screen.getByText('Meaning of third')).toBeOnTheScreen();
  });

  it('stays open when the term is closed', async () => {
    await openLibrary();
    await tap(/Slow fondu/);
    await tap('Fondu');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    expect(screen.queryByText('Meaning of fondu')).toBeNull();
    expect(screen.getByText('Stand in third position.')).toBeOnTheScreen();
  });

  it('offers the terms of a locked exercise', async () => {
    await openLibrary();
    await tap(/Double pirouette/);
    expect(screen.getByRole('button', { name: 'Spotting' })).toBeOnTheScreen();
  });

  it('omits the section for an exercise without terms', async () => {
    await openLibrary();
    await tap(/Marching/);
    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    expect(screen.queryByText('Terms in this exercise')).toBeNull();
  });
});

describe('the exercise list', () => {
  const getOnlyRow = () => screen.getByRole('button', { name: /1:00/ });

  it('labels a near match', async () => {
    await openLibrary();
    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'piruette');
    expect(await screen.findByText(/^No exact match/)).toBeOnTheScreen();
  });

  it('filters by kind, which the row shows', async () => {
    await openLibrary();
    await tap('Filters');
    await tap('Combination', 'checkbox');
    await tap('Show 1 exercise');
    expect(getOnlyRow()).toHaveTextContent(/Double pirouette.*Combination/);
  });

  it('filters by step', async () => {
    await openLibrary();
    await tap('Filters');
    await tap('Step');
    await tap('Fondu', 'radio');
    await tap('Show 1 exercise');
    expect(getOnlyRow()).toHaveTextContent(/Slow fondu/);
  });

  it('marks an exercise that was hidden from its sheet', async () => {
    await openLibrary();
    await tap(/Marching/);
    await tap('Hide this exercise');
    await tap('Close');
    expect(screen.getByRole('button', { name: /Marching/ })).toHaveTextContent(/Hidden/);
  });

  it('restores a hidden exercise from its sheet', async () => {
    await openLibrary();
    await tap(/Marching/);
    await tap('Hide this exercise');
    await tap('Restore');
    expect(screen.queryByText('Hidden')).toBeNull();
  });
});
