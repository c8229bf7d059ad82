import { buildInjection, buildMedication } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { ERENUMAB, SUMATRIPTAN } from '../../../../test/treatmentBuilders';
import { listDueDates } from '../../../domain/treatments/injections';
import {
  deleteInjection,
  loadInjectionForm,
  saveInjection,
} from '../../../services/treatments/injectionForm';
import {
  loadInjectionLog,
  resumeInjections,
  stopInjections,
} from '../../../services/treatments/injections';

const medicationId = ERENUMAB.id;
const INJECTION = buildInjection({
  medicationId,
  givenAt: '2026-06-10T19:00:00+02:00',
  intervalDays: 30,
});
const STOPPED = { medications: [{ ...ERENUMAB, injectionStopDate: '2026-06-20' }] };

function createDependencies(overrides) {
  return createTestDependencies({ medications: [ERENUMAB], injections: [INJECTION], ...overrides });
}

async function logInjection(dependencies, changes) {
  const { initialDraft } = await loadInjectionForm(dependencies, { medicationId });
  await saveInjection(dependencies, { ...initialDraft, ...changes });
}

async function loadDueDates(dependencies) {
  return listDueDates((await loadInjectionLog(dependencies, '2026-06')).treatments);
}

async function stopTreatment(dependencies, stopDate) {
  const { treatments } = await loadInjectionLog(dependencies, '2026-06');
  await stopInjections(dependencies, treatments[0], stopDate);
}

describe('loadInjectionForm', () => {
  it.each([
    [{}, '28'],
    [{ medicationId }, '30'],
  ])('defaults the interval for %j to %s days', async (params, expected) => {
    const { initialDraft } = await loadInjectionForm(await createDependencies(), params);

    expect(initialDraft.intervalText).toBe(expected);
  });

  it('returns null for a deleted injection', async () => {
    expect(
      await loadInjectionForm(await createDependencies(), { injectionId: 'deleted' }),
    ).toBeNull();
  });
});

describe('saveInjection', () => {
  it.each([
    [{ intervalText: '' }, 'invalidInterval'],
    [{ intervalText: '0' }, 'invalidInterval'],
    [{ intervalText: '366' }, 'invalidInterval'],
    [{ intervalText: '28.5' }, 'invalidInterval'],
    [{ intervalText: '1e2' }, 'invalidInterval'],
    [{ givenAt: '2026-06-30T15:01:00+02:00' }, 'inFuture'],
    [{ medication: null }, 'medicationMissing'],
    [{ medication: SUMATRIPTAN }, 'acuteMedication'],
  ])('rejects %j with %s', async (changes, errorCode) => {
    await expect(logInjection(await createDependencies(), changes)).rejects.toThrow(errorCode);
  });
});

describe('the due date', () => {
  it('follows a new injection', async () => {
    const dependencies = await createDependencies();

    await logInjection(dependencies, { intervalText: '28' });

    expect(await loadDueDates(dependencies)).toEqual(['2026-07-28']);
  });

  it('ignores an earlier injection that is logged later', async () => {
    const dependencies = await createDependencies();

    await logInjection(dependencies, { givenAt: '2026-05-11T19:00:00+02:00' });

    expect(await loadDueDates(dependencies)).toEqual(['2026-07-10']);
  });

  it('is separate for each medication', async () => {
    const dependencies = await createDependencies();
    const medication = buildMedication({ name: 'Botulinum toxin A', class: 'preventive' });

    await logInjection(dependencies, { medication, intervalText: '84' });

    expect(await loadDueDates(dependencies)).toEqual(['2026-07-10', '2026-09-22']);
  });

  it('reverts when the latest injection is deleted', async () => {
    const dependencies = await createDependencies();
    await logInjection(dependencies, { id: 'latest' });

    await deleteInjection(dependencies, 'latest');

    expect(await loadDueDates(dependencies)).toEqual(['2026-07-10']);
  });
});

describe('a stopped treatment', () => {
  it('has no due date', async () => {
    const dependencies = await createDependencies();

    await stopTreatment(dependencies, '2026-06-10');

    expect(await loadDueDates(dependencies)).toEqual([]);
  });

  it('cannot stop before its latest injection', async () => {
    await expect(stopTreatment(await createDependencies(), '2026-06-09')).rejects.toThrow(
      RangeError,
    );
  });

  it('gets its due date back from resumeInjections', async () => {
    const dependencies = await createDependencies(STOPPED);

    await resumeInjections(dependencies, medicationId);

    expect(await loadDueDates(dependencies)).toEqual(['2026-07-10']);
  });

  it('resumes with an injection after the stop date', async () => {
    const dependencies = await createDependencies(STOPPED);

    await logInjection(dependencies, {});

    expect(await loadDueDates(dependencies)).toEqual(['2026-07-30']);
  });

  it('stays stopped when an injection before the stop date is logged', async () => {
    const dependencies = await createDependencies(STOPPED);

    await logInjection(dependencies, { givenAt: '2026-06-15T19:00:00+02:00' });

    expect(await loadDueDates(dependencies)).toEqual([]);
  });
});
