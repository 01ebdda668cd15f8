import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { setPreferences } from '../../src/state/actions/records';
import { createAuthoredExercise, createAuthoredProgramme } from '../support/builders';
import { createFakeServer } from '../support/fakeServer';
import { createReturningDevice, openApp, openTab, tap } from './support/openApp';

const published = {
  exercises: [
    createAuthoredExercise({
      id: 'fondu',
      title: { en: 'Slow fondu', ru: 'Медленное фондю' },
      setup: { en: 'Stand in third position.', ru: 'Встаньте в третью позицию.' },
      isFree: true,
    }),
    createAuthoredExercise({ id: 'march', title: { en: 'Marching' }, isFree: true }),
    createAuthoredExercise({ id: 'turn', title: { en: 'Double pirouette' }, isFree: false }),
  ],
  programmes: [createAuthoredProgramme({ plan: [['march']] })],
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

describe('the glossary', () => {
  it('opens offline with an empty catalogue', async () => {
    const phone = await createReturningDevice({
      server: createFakeServer({ published: { exercises: [], programmes: [] } }),
    });
    phone.online = false;
    await openApp(phone);
    await openTab('Library');
    await tap('Glossary');
    await tap('First position');
    expect(screen.getByText(/^Heels together/)).toBeOnTheScreen();
  });

  it('lists only the terms that match the query', async () => {
    await searchGlossary('PLIE');
    expect(await screen.findByText('2 terms')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Grand plié' })).toBeOnTheScreen();
    expect(screen.queryByText('Positions of the feet')).toBeNull();
  });

  it('shows how to say a term', async () => {
    await searchGlossary('saute');
    await tap('Sauté');
    expect(screen.getByText('Say it: soh-TAY')).toBeOnTheScreen();
  });

  it('offers to clear a query that matches nothing', async () => {
    await searchGlossary('zzzz');
    fireEvent.press(await screen.findByText('Clear search'));
    expect(await screen.findByText('Positions of the feet')).toBeOnTheScreen();
  });

  it('shows the French beside a Russian name', async () => {
    await openRussianLibrary();
    await tap('Словарь');
    expect(screen.getByRole('button', { name: /Первая позиция/ })).toHaveTextContent(/Première position/);
  });
});

describe('the exercise preview', () => {
  it('explains a term of the exercise', async () => {
    await openLibrary();
    await tap(/Slow fondu/);
    await tap('Third position');
    expect(screen.getByText(/^The heel of the front foot/)).toBeOnTheScreen();
  });

  it('stays open when the term is closed', async () => {
    await openLibrary();
    await tap(/Slow fondu/);
    await tap('Fondu');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    expect(screen.queryByText(/Melted/)).toBeNull();
    expect(screen.getByText('Stand in third position.')).toBeOnTheScreen();
  });

  it('offers a term that Russian instructions decline', async () => {
    await openRussianLibrary();
    await tap(/Медленное фондю/);
    expect(screen.getByRole('button', { name: 'Третья позиция' })).toBeOnTheScreen();
  });

  it('offers the terms of a locked exercise', async () => {
    await openLibrary();
    await tap(/Double pirouette/);
    expect(screen.getByRole('button', { name: 'Pirouette' })).toBeOnTheScreen();
  });

  it('omits the section for an exercise without terms', async () => {
    await openLibrary();
    await tap(/Marching/);
    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    expect(screen.queryByText('Terms in this exercise')).toBeNull();
  });
});
