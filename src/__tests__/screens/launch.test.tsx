import { screen } from '@testing-library/react-native';
import { createNodeDependencies } from '../../../dev/node/createNodeDependencies';
import { readStoredJournal, TEST_NOW } from '../../../test/createTestDependencies';
import { pressButton, renderApp } from '../../../test/renderApp';

function createFreshInstall() {
  return createNodeDependencies({ now: TEST_NOW, timeZone: 'Europe/Paris' });
}

describe('onboarding', () => {
  it('starts in the language of the phone', async () => {
    const dependencies = await createFreshInstall();
    dependencies.device.locale.language = 'fr';

    await renderApp(dependencies);

    expect(screen.getByRole('button', { name: 'Accepter et continuer' })).toBeOnTheScreen();
  });

  it('starts the journal when the disclaimer is accepted', async () => {
    const dependencies = await createFreshInstall();
    await renderApp(dependencies);
    dependencies.clock.setNow('2026-07-03T09:00:00+02:00');

    await pressButton('Accept and continue');

    expect((await readStoredJournal(dependencies)).settings).toMatchObject({
      disclaimerAcceptedAt: '2026-07-03T09:00:00+02:00',
      journalStartDate: '2026-07-03',
    });
  });

  it('leads to Home with every permission skipped', async () => {
    await renderApp(await createFreshInstall());

    for (const name of ['Accept and continue', 'Continue', 'Continue', 'Skip', 'Skip', 'Skip']) {
      await pressButton(name);
    }

    expect(screen.getByRole('button', { name: 'Start attack' })).toBeOnTheScreen();
  });
});

describe('a database that cannot be opened', () => {
  it('asks for an update when it is from a newer version', async () => {
    const dependencies = await createFreshInstall();
    await dependencies.connection.executeScript('PRAGMA user_version = 999');

    await renderApp(dependencies);

    expect(screen.getByText('Update Accalmie to open your journal')).toBeOnTheScreen();
  });

  it('opens on a retry once its migration can succeed', async () => {
    const dependencies = await createFreshInstall();
    await dependencies.connection.executeScript('CREATE TABLE habits (name TEXT)');
    await renderApp(dependencies);
    await dependencies.connection.executeScript('DROP TABLE habits');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Accept and continue' })).toBeOnTheScreen();
  });
});
