import { act, screen } from '@testing-library/react-native';
import { buildAttack } from '../../../test/builders';
import {
  createTestDependencies,
  readStoredJournal,
  TEST_NOW,
} from '../../../test/createTestDependencies';
import { flushUpdates, renderApp } from '../../../test/renderApp';

const OPEN_ATTACK = buildAttack({ startAt: '2026-06-30T14:00:00+02:00', status: 'open' });

async function tapWidget(attacks) {
  const dependencies = await createTestDependencies({ attacks });
  await renderApp(dependencies);
  await act(async () =>
    dependencies.surfaces.sendStartRequest({ id: 'tap', requestedAt: TEST_NOW, source: 'widget' }),
  );
  await flushUpdates();
  return dependencies;
}

describe('check 2: no duplicate attack', () => {
  it('creates no second attack when one is open', async () => {
    const dependencies = await tapWidget([OPEN_ATTACK]);

    expect((await readStoredJournal(dependencies)).attacks).toMatchObject([
      { id: OPEN_ATTACK.id, startAt: '2026-06-30T14:00:00+02:00' },
    ]);
  });

  it('starts an attack when none is open', async () => {
    await tapWidget([]);

    expect(await screen.findByText('Attack in progress since 15:00')).toBeOnTheScreen();
  });
});
