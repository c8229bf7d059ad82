import { buildAttack, buildDailyContext } from '../../../../test/builders';
import { runDuringNextCall } from '../../../../test/contextHelpers';
import { createTestDependencies, readStoredJournal } from '../../../../test/createTestDependencies';
import { updateAttack } from '../../../data/attackRepository';
import { addDays } from '../../../domain/dates';
import { deleteAttack } from '../../../services/attacks/deleteAttack';
import { captureNewSnapshots } from '../../../services/context/captureNewSnapshots';
import { loadAttackContext } from '../../../services/context/loadAttackContext';
import { refreshContext } from '../../../services/context/refreshContext';
import type { Dependencies } from '../../../types/dependencies';

const NOW = '2026-06-30T10:00:00+02:00';
const ATTACK_ID = 'attack';

async function createJournalWithAttack(startAt = NOW) {
  const dependencies = await createTestDependencies({
    now: NOW,
    settings: { journalStartDate: '2026-06-30' },
    attacks: [buildAttack({ id: ATTACK_ID, startAt })],
  });
  dependencies.weather.scriptSamples({
    '2026-06-29T10:00:00+02:00': { pressureHpa: 1016.4 },
    '2026-06-29T22:00:00+02:00': { pressureHpa: 1012 },
    '2026-06-30T04:00:00+02:00': { pressureHpa: 1010 },
    '2026-06-30T07:00:00+02:00': { pressureHpa: 1007.5 },
    '2026-06-30T10:00:00+02:00': { pressureHpa: 1008.1, tempC: 21.4, humidity: 55, aqi: 27 },
  });
  return dependencies;
}

async function captureOffline() {
  const dependencies = await createJournalWithAttack();
  dependencies.weather.setOffline(true);
  await captureNewSnapshots(dependencies);
  dependencies.weather.setOffline(false);
  return dependencies;
}

async function readSnapshot(dependencies: Dependencies) {
  return (await loadAttackContext(dependencies, ATTACK_ID))?.snapshot;
}

describe('a new snapshot', () => {
  it('has the weather of the start and its pressure deltas', async () => {
    const dependencies = await createJournalWithAttack();

    await captureNewSnapshots(dependencies);

    expect(await readSnapshot(dependencies)).toMatchObject({
      pressureHpa: 1008.1,
      pressureDelta3h: 0.6,
      pressureDelta6h: -1.9,
      pressureDelta12h: -3.9,
      pressureDelta24h: -8.3,
      tempC: 21.4,
      humidity: 55,
      aqi: 27,
    });
  });

  it('misses only the delta whose earlier sample is null', async () => {
    const dependencies = await createJournalWithAttack();
    dependencies.weather.scriptSamples({ '2026-06-30T04:00:00+02:00': { pressureHpa: null } });

    await captureNewSnapshots(dependencies);

    expect((await readSnapshot(dependencies))?.missing).toEqual(['pressureDelta6h']);
  });

  it('misses only the field of a denied health type', async () => {
    const dependencies = await createJournalWithAttack();
    dependencies.health.setPermissionStatus('denied', ['hrv']);

    await captureNewSnapshots(dependencies);

    expect((await readSnapshot(dependencies))?.missing).toEqual(['hrvSdnnMs']);
  });

  it('keeps the other types when the job rejects for a failing one', async () => {
    const dependencies = await createJournalWithAttack();
    dependencies.health.setFailingTypes(['restingHr']);

    await expect(captureNewSnapshots(dependencies)).rejects.toThrow('readSamples(restingHr)');

    expect((await readSnapshot(dependencies))?.missing).toEqual(['restingHr']);
  });

  it('has the health data of an attack from last year', async () => {
    const dependencies = await createJournalWithAttack('2025-06-10T08:00:00+02:00');
    const timestampMs = Date.parse('2025-06-10T00:00:00+02:00');
    dependencies.health.setSamples({ restingHr: [{ timestampMs, value: 71 }] });

    await captureNewSnapshots(dependencies);

    expect((await readSnapshot(dependencies))?.restingHr).toBe(71);
  });

  it('has the weather of a past attack in a journal with no known move', async () => {
    const dependencies = await createJournalWithAttack('2026-06-29T10:00:00+02:00');

    await captureNewSnapshots(dependencies);

    expect((await readSnapshot(dependencies))?.pressureHpa).toBe(1016.4);
  });

  it('has no past weather when earlier weather came from an unknown position', async () => {
    const dependencies = await createTestDependencies({
      attacks: [buildAttack({ id: ATTACK_ID, startAt: '2026-06-29T10:00:00+02:00' })],
      dailyContexts: [buildDailyContext({ date: '2026-06-20', pressureHpa: 1013 })],
    });

    await captureNewSnapshots(dependencies);

    expect((await readSnapshot(dependencies))?.pressureHpa).toBeNull();
  });

  it('waits for the foreground', async () => {
    const dependencies = await createJournalWithAttack();
    dependencies.device.emitAppStatus('background');

    await captureNewSnapshots(dependencies);

    expect(await readSnapshot(dependencies)).toBeUndefined();
  });
});

describe('a snapshot with missing fields', () => {
  it('gets the weather of its start when retried 5 h later', async () => {
    const dependencies = await captureOffline();
    dependencies.clock.setNow('2026-06-30T15:00:00+02:00');

    await refreshContext(dependencies);

    expect(await readSnapshot(dependencies)).toMatchObject({
      pressureHpa: 1008.1,
      pressureDelta24h: -8.3,
      missing: [],
    });
  });

  it('gets no weather more than 6 h after the first attempt', async () => {
    const dependencies = await captureOffline();
    dependencies.clock.setNow('2026-06-30T16:01:00+02:00');

    await refreshContext(dependencies);

    expect((await readSnapshot(dependencies))?.pressureHpa).toBeNull();
  });

  it('does not get the weather of a place that the user has since travelled to', async () => {
    const dependencies = await captureOffline();
    dependencies.clock.setNow('2026-06-30T15:00:00+02:00');
    dependencies.location.setCoordinates({ latitude: 41.9, longitude: 12.5 });

    await refreshContext(dependencies);

    expect((await readSnapshot(dependencies))?.pressureHpa).toBeNull();
  });

  it('gets its health data once the permission is granted', async () => {
    const dependencies = await createJournalWithAttack('2026-06-20T10:00:00+02:00');
    dependencies.health.setPermissionStatus('denied');
    await captureNewSnapshots(dependencies);
    dependencies.clock.setNow('2026-07-20T10:00:00+02:00');
    dependencies.health.setPermissionStatus('granted');

    await refreshContext(dependencies);

    expect((await readSnapshot(dependencies))?.missing).not.toContain('sleepMin');
  });

  it.each([
    ['2026-06-30T16:00:00+02:00', 'weatherPending'],
    ['2026-06-30T16:01:00+02:00', 'weatherFinal'],
  ])('is explained at %s as %s', async (now, expectedReason) => {
    const dependencies = await captureOffline();
    dependencies.clock.setNow(now);

    const context = await loadAttackContext(dependencies, ATTACK_ID);

    expect(context?.missingReasons.weather).toBe(expectedReason);
  });
});

describe('a capture in flight', () => {
  async function captureDuringEdit(changes: object) {
    const dependencies = await createJournalWithAttack();
    runDuringNextCall(dependencies.weather, 'getHourlyWeather', () =>
      dependencies.database.runTransaction((connection) =>
        updateAttack(connection, ATTACK_ID, changes),
      ),
    );
    await captureNewSnapshots(dependencies);
    return dependencies;
  }

  it('keeps an edit of the attack', async () => {
    const dependencies = await captureDuringEdit({ intensity: 7 });

    expect((await readStoredJournal(dependencies)).attacks[0].intensity).toBe(7);
  });

  it('gives way to a capture of the edited start', async () => {
    const dependencies = await captureDuringEdit({ startAt: '2026-06-30T07:00:00+02:00' });

    await captureNewSnapshots(dependencies);

    expect((await readStoredJournal(dependencies)).contextSnapshots).toMatchObject([
      { pressureHpa: 1007.5 },
    ]);
  });

  it('leaves no snapshot of a deleted attack', async () => {
    const dependencies = await createJournalWithAttack();
    runDuringNextCall(dependencies.weather, 'getHourlyWeather', () =>
      deleteAttack(dependencies, ATTACK_ID, { shouldDeleteIntakes: false }),
    );

    await captureNewSnapshots(dependencies);

    expect((await readStoredJournal(dependencies)).contextSnapshots).toEqual([]);
  });
});

describe('after an import of 1,000 attacks', () => {
  async function captureImport() {
    const attacks = Array.from({ length: 1_000 }, (_, index) =>
      buildAttack({ startAt: `${addDays('2026-06-29', -index)}T08:00:00+02:00`, source: 'import' }),
    );
    const dependencies = await createTestDependencies({ attacks });
    await captureNewSnapshots(dependencies);
    return dependencies;
  }

  it('each attack has its own snapshot', async () => {
    const { attacks } = await readStoredJournal(await captureImport());

    expect(new Set(attacks.map(({ contextId }) => contextId)).size).toBe(1_000);
  });

  it('each endpoint and health type was called once', async () => {
    const { weather, health } = await captureImport();

    expect([weather.requests.length, health.reads.length]).toEqual([2, 6]);
  });
});
