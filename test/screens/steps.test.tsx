import { describe, expect, it } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { createLog } from '../support/builders';
import { createFakeServer } from '../support/fakeServer';
import { seedLogs } from '../support/goalHistory';
import { createStepCatalogue } from '../support/stepCatalogue';
import { createReturningDevice, openApp, openTab, tap } from './support/openApp';

async function openAppAfterClass(exerciseIds) {
  const server = createFakeServer({ published: createStepCatalogue() });
  const prepare = (store) => seedLogs(store, [createLog({ exerciseIds })]);
  await openApp(await createReturningDevice({ server, prepare }));
}

async function openSteps() {
  await openAppAfterClass(['plie-lesson', 'tendus', 'tendus']);
  await openTab(/Progress/);
  await tap('2 of 3 learned or practised');
}

const expectButton = (name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen();

describe('Your steps', () => {
  it('shows the status of each step', async () => {
    await openSteps();
    const expected = { plie: 'Learned', tendu: 'Practised 2×', saute: 'Not met yet' };
    for (const [termId, status] of Object.entries(expected)) {
      expect(within(screen.getByRole('button', { name: `Name of ${termId}` })).getByText(status)).toBeOnTheScreen();
    }
  });

  it('opens a page with the mistake and the exercises of a step', async () => {
    await openSteps();
    await tap(/Name of tendu/);
    expect(screen.getByText('The hip lifts with the leg.')).toBeOnTheScreen();
    [/Title of tendu-lesson/, /Title of tendus/, /Title of tendu-with-plie/].forEach(expectButton);
  });

  it('starts a free lesson', async () => {
    await openSteps();
    await tap(/Name of tendu/);
    await tap('Start the lesson');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('locks a premium lesson', async () => {
    await openSteps();
    await tap(/Name of saute/);
    expectButton(/Unlock/);
  });
});

describe('a class preview', () => {
  async function openPreview(doneExerciseIds) {
    await openAppAfterClass(doneExerciseIds);
    await tap(/See all/);
    await tap('Details: Title of barre');
  }

  it('offers the lessons of the new steps that the class does not teach', async () => {
    await openPreview(['sautes']);
    expect(screen.getByText('Name of plie, Name of tendu')).toBeOnTheScreen();
    await tap('See the lessons');
    expect(screen.getAllByRole('button', { name: /Not met yet/ })).toHaveLength(1);
    expectButton(/Name of tendu/);
  });

  it('names a new step that the class teaches itself', async () => {
    await openPreview(['tendus']);
    expect(screen.getByText('In this class you learn')).toBeOnTheScreen();
    expect(screen.queryByText('See the lessons')).toBeNull();
  });
});
