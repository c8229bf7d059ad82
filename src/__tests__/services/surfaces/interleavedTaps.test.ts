// A patient has attacks in sequence, and taps several surfaces during each. Requests arrive late,
// out of order and repeatedly, and ingestion crashes before or after its commits.
import fc from 'fast-check';
import { createTestDependencies, readStoredJournal } from '../../../../test/createTestDependencies';
import { updateAttack } from '../../../data/attackRepository';
import { getNow, MS_PER_MINUTE } from '../../../domain/instants';
import { startAttack } from '../../../services/attacks/startAttack';
import { ingestStartRequests } from '../../../services/surfaces/ingestStartRequests';

const rejectCall = () => Promise.reject(new Error('simulated crash'));

function createRequest({ dependencies, requests }, source) {
  const request = { id: `tap-${requests.length}`, requestedAt: getNow(dependencies.clock), source };
  requests.push(request);
  return request;
}

const TAPS = {
  tapPhone: ({ dependencies }) => startAttack(dependencies, { source: 'phone' }),
  tapWidget: (run) => run.dependencies.surfaces.sendStartRequest(createRequest(run, 'widget')),
  tapDisconnectedWatch: (run) => createRequest(run, 'watch'),
};

const COMMANDS = {
  ...TAPS,
  resendLatestRequest: ({ dependencies, requests }) =>
    requests.slice(-1).forEach(dependencies.surfaces.sendStartRequest),
  resendAllRequests: ({ dependencies, requests }) =>
    [...requests].reverse().forEach(dependencies.surfaces.sendStartRequest),
  ingestRequests: ({ dependencies }) => ingestStartRequests(dependencies),
  crashBeforeCommit({ dependencies }) {
    const database = { ...dependencies.database, runTransaction: rejectCall };
    return Promise.allSettled([ingestStartRequests({ ...dependencies, database })]);
  },
  crashBeforeDelete({ dependencies }) {
    const surfaces = { ...dependencies.surfaces, deleteRequest: rejectCall };
    return Promise.allSettled([ingestStartRequests({ ...dependencies, surfaces })]);
  },
};

/** At most 10 commands, 20 minutes apart, keep every tap within 4 h of the first. */
const scenarioArbitrary = fc.record({
  gapMin: fc.integer({ min: 1, max: 3000 }),
  firstTap: fc.constantFrom(...Object.keys(TAPS)),
  commandNames: fc.array(fc.constantFrom(...Object.keys(COMMANDS)), { maxLength: 10 }),
});

/** Returns the real times of the attack. If Home shows none at its end, the patient logs it then. */
async function simulateAttack(run, { gapMin, firstTap, commandNames }) {
  const { clock, database } = run.dependencies;
  clock.advanceTime(gapMin * MS_PER_MINUTE);
  const startAt = getNow(clock);
  for (const commandName of [firstTap, ...commandNames]) {
    await COMMANDS[commandName](run);
    clock.advanceTime(20 * MS_PER_MINUTE);
  }
  const { id } = await TAPS.tapPhone(run);
  const closedFields = { status: 'closed', endAt: getNow(clock) };
  await database.runTransaction((connection) => updateAttack(connection, id, closedFields));
  return { startAt, ...closedFields };
}

it('logs each attack once, from its first tap to its close', async () => {
  const scenariosArbitrary = fc.array(scenarioArbitrary, { minLength: 1, maxLength: 5 });
  const property = fc.asyncProperty(scenariosArbitrary, async (scenarios) => {
    const run = { dependencies: await createTestDependencies(), requests: [] };
    const expectedAttacks = [];
    for (const scenario of scenarios) {
      expectedAttacks.push(await simulateAttack(run, scenario));
    }

    COMMANDS.resendAllRequests(run);
    await COMMANDS.ingestRequests(run);

    expect(await readStoredJournal(run.dependencies)).toMatchObject({
      attacks: expectedAttacks,
      startRequests: [],
    });
  });

  await fc.assert(property, { seed: 8, numRuns: 50 });
});
