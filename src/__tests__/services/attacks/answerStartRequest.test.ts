import { buildAttack, buildIntake, buildMedication } from '../../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../../test/createTestDependencies';
import { confirmNewAttack, confirmSameAttack } from '../../../services/attacks/answerStartRequest';

const openAttack = buildAttack({
  id: 'open',
  startAt: '2026-06-29T08:00:00+02:00',
  status: 'open',
});
const request = {
  id: 'request',
  requestedAt: '2026-06-30T09:00:00+02:00',
  source: 'watch',
} as const;

describe('answering "Same attack, or a new one?"', () => {
  it('only drops the request for the same attack', async () => {
    const dependencies = await createTestDependencies({
      attacks: [openAttack],
      startRequests: [request],
    });

    await confirmSameAttack(dependencies, request);

    expect(await readStoredJournal(dependencies)).toMatchObject({
      attacks: [openAttack],
      startRequests: [],
    });
  });

  it('closes the earlier attack and starts the new one at the time of the request', async () => {
    const dependencies = await createTestDependencies({
      attacks: [openAttack],
      startRequests: [request],
    });

    await confirmNewAttack(dependencies, request, '2026-06-29T18:00:00+02:00');

    expect((await readStoredJournal(dependencies)).attacks).toMatchObject([
      { id: 'open', status: 'closed', endAt: '2026-06-29T18:00:00+02:00' },
      { status: 'open', startAt: '2026-06-30T09:00:00+02:00', source: 'watch' },
    ]);
  });

  it('moves the intakes taken since the request to the new attack', async () => {
    const intakeFields = { attackId: 'open', medicationId: 'triptan' };
    const dependencies = await createTestDependencies({
      attacks: [openAttack],
      startRequests: [request],
      medications: [buildMedication({ id: 'triptan' })],
      medicationIntakes: [
        buildIntake({ ...intakeFields, takenAt: '2026-06-29T08:10:00+02:00' }),
        buildIntake({ ...intakeFields, takenAt: '2026-06-30T09:10:00+02:00' }),
      ],
    });

    await confirmNewAttack(dependencies, request, null);

    expect((await readStoredJournal(dependencies)).medicationIntakes).toMatchObject([
      { attackId: 'open' },
      { attackId: 'request' },
    ]);
  });

  it('stores a request that precedes a closed attack as closed, with an unknown end', async () => {
    const laterAttack = buildAttack({ startAt: '2026-06-30T14:00:00+02:00' });
    const dependencies = await createTestDependencies({
      attacks: [laterAttack],
      startRequests: [request],
    });

    await confirmNewAttack(dependencies, request, null);

    expect((await readStoredJournal(dependencies)).attacks[1]).toMatchObject({
      status: 'closed',
      endAt: null,
    });
  });

  it('settles a repeated tap with the same answer', async () => {
    const repeatedRequest = {
      ...request,
      id: 'repeated',
      requestedAt: '2026-06-30T09:01:00+02:00',
    };
    const dependencies = await createTestDependencies({
      attacks: [openAttack],
      startRequests: [request, repeatedRequest],
    });

    await confirmNewAttack(dependencies, request, null);

    expect((await readStoredJournal(dependencies)).startRequests).toEqual([]);
  });

  it('stores a request that precedes the open attack as a closed attack', async () => {
    const earlierRequest = { ...request, requestedAt: '2026-06-27T09:00:00+02:00' };
    const dependencies = await createTestDependencies({
      attacks: [openAttack],
      startRequests: [earlierRequest],
    });

    await confirmNewAttack(dependencies, earlierRequest, '2026-06-27T12:00:00+02:00');

    expect((await readStoredJournal(dependencies)).attacks).toMatchObject([
      openAttack,
      {
        status: 'closed',
        startAt: '2026-06-27T09:00:00+02:00',
        endAt: '2026-06-27T12:00:00+02:00',
      },
    ]);
  });
});
