import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildAlcoholHabit,
  buildAlcoholJournal,
  buildAttacksOn,
  listLastDates,
} from '../../../test/analysisFixtures';
import { buildAttack, buildDailyContext } from '../../../test/builders';
import { openTab, pressButton, pressControl } from '../../../test/renderApp';
import { renderJournal } from '../../../test/renderJournal';
import { CountBarChart } from '../../components/charts/CountBarChart';
import { HeadDiagram } from '../../components/charts/HeadDiagram';
import { PAIN_ZONE_IDS } from '../../constants/painZones';
import { startAttack } from '../../services/attacks/startAttack';

async function openAnalyses(journal) {
  const dependencies = await renderJournal(journal);
  await openTab('Analyses');
  return dependencies;
}

describe('trigger evidence', () => {
  it('shows a supported exposure with its level, counts and dates', async () => {
    await openAnalyses(buildAlcoholJournal(40));

    expect(screen.getByText('Linked with your attacks')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'An attack began on 8 of 8 days with “Alcohol” (100%), and on 0 of 25 other days (0%).',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Analysed from 22 May 2026 to 30 Jun 2026. The order of events within the day is unknown.',
      ),
    ).toBeOnTheScreen();
  });

  it('lists what an untested exposure still needs', async () => {
    await openAnalyses(buildAlcoholJournal(10));

    await pressButton(/^Needs more days/);

    expect(
      screen.getByRole('progressbar', { name: 'Alcohol, the same day, 9 of 30 days to compare' }),
    ).toBeOnTheScreen();
  });

  it('lists both rates of an exposure without a link', async () => {
    await openAnalyses({
      ...buildAlcoholJournal(40),
      ...buildAlcoholHabit(listLastDates(40), listLastDates(10)),
    });

    await pressButton(/^No link seen so far/);

    expect(
      screen.getByLabelText('Alcohol, the same day, These days: 25%, Other days: 24%'),
    ).toBeOnTheScreen();
  });
});

describe('Analyses', () => {
  it('recomputes the figures for another period', async () => {
    await openAnalyses({ attacks: buildAttacksOn(['2026-05-10', '2026-06-10']) });

    await pressControl('radio', '30 days');

    expect(screen.getByLabelText('Attacks: 1')).toBeOnTheScreen();
  });

  it('refreshes the figures after a change to the journal', async () => {
    const dependencies = await openAnalyses({});

    await act(() => startAttack(dependencies, { source: 'widget' }));

    expect(await screen.findByLabelText('Attacks: 1')).toBeOnTheScreen();
  });

  it('asks for the No days of a habit that is Yes every day', async () => {
    await openAnalyses(buildAlcoholHabit(listLastDates(10), listLastDates(10)));

    expect(
      screen.getByText('Only Yes answers so far: your No days are needed too'),
    ).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    await openAnalyses({});

    expect(screen.getByText(/It does not diagnose or prescribe/)).toBeOnTheScreen();
  });

  it('opens Reports', async () => {
    await openAnalyses({});

    await pressButton('Create a report');

    expect(screen.getByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });
});

describe('charts', () => {
  const journal = {
    settings: { journalStartDate: '2026-05-15' },
    attacks: [buildAttack({ endAt: '2026-06-11T08:00:00+02:00', locations: ['foreheadRight'] })],
  };

  it('summarize the tracked months for the screen reader', async () => {
    await openAnalyses(journal);

    const name =
      'May 2026, Partial month, 0 attacks, 0 attack days. June 2026, 1 attack, 2 attack days';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('print each month’s counts on its bars', async () => {
    await openAnalyses(journal);
    const [chart] = screen.UNSAFE_getAllByType(CountBarChart);

    fireEvent(chart.children[0], 'layout', { nativeEvent: { layout: { width: 320 } } });

    const texts = chart.findAllByType('RNSVGTSpan').map(({ props }) => props.content);
    expect(texts.sort()).toEqual(['0', '0', '1', '2', 'Jun', 'May*']);
  });

  it('show their figures as a table on request', async () => {
    await openAnalyses(journal);

    await pressButton('Table, Month by month');

    expect(
      screen.getByLabelText('Jun, Attacks: 1, Attack days: 2, Attack-free days: 28, MOH days: 0'),
    ).toBeOnTheScreen();
  });

  it('shade only the zone that hurt', async () => {
    await openAnalyses(journal);

    const [{ props }] = screen.UNSAFE_getAllByType(HeadDiagram);
    expect(PAIN_ZONE_IDS.filter(props.getZoneFill)).toEqual(['foreheadRight']);
  });
});

describe('shield', () => {
  const dailyContexts = [
    buildDailyContext({ date: '2026-06-29', sleepMin: 310 }),
    buildDailyContext({ date: '2026-06-30', pressureDelta24h: -7.2 }),
  ];

  it('shows no score on Home without any input', async () => {
    await renderJournal({});

    expect(screen.getByRole('button', { name: 'Not enough data' })).toBeOnTheScreen();
  });

  it('shows the score, the tier and the penalties on Home', async () => {
    await renderJournal({ dailyContexts });

    const name = 'Shield: 55%, Reduced, Falling pressure · Short night · 1 value missing';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it.each([
    'Short night, 5 h 10 min last night, −20',
    'Heart rate variability, Needs a value today, and 7 in the previous 30 days',
  ])('lists "%s" after a tap', async (label) => {
    await renderJournal({ dailyContexts });

    await pressButton(/^Shield: /);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});
