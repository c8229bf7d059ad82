import type { Translator } from '../src/i18n';
import type { RouteParamList } from '../src/types/navigation';

export type Step = [role: 'button' | 'tab', name: string | RegExp];

interface ScreenPath {
  /** The controls to press, starting from Home with a generated journal. */
  steps: Step[];
  heading: string;
}

export function listScreenPaths(t: Translator): Record<keyof RouteParamList, ScreenPath> {
  function getTabPath(tabName): ScreenPath {
    const label = t(`common.tabs.${tabName}`);
    return { steps: [['tab', label]], heading: label };
  }

  /** A row's accessible name continues with its description. */
  function extendPath({ steps }: ScreenPath, labelPattern, heading = labelPattern): ScreenPath {
    // Playwright turns the no-break spaces of French into plain ones.
    const name = new RegExp(`^${labelPattern.replace(/\s/g, '\\s')}(,|$)`);
    return { steps: [...steps, ['button', name]], heading };
  }

  function extendMenuPath(path: ScreenPath, routeName) {
    return extendPath(path, t(`menu.routes.${routeName}.label`));
  }

  const home = { steps: [], heading: t('common.appName') };
  const treatments = getTabPath('Treatments');
  const medications = extendPath(treatments, t('medications.title'));
  const more = getTabPath('More');
  const settings = extendMenuPath(more, 'Settings');
  const about = extendMenuPath(more, 'About');
  const openAttack = extendPath(home, t('attack.start.action'));

  return {
    Home: home,
    History: getTabPath('History'),
    Analyses: getTabPath('Analyses'),
    Treatments: treatments,
    More: more,
    AttackDetail: extendPath(
      home,
      `.+, ${t('attack.startedAt', { dateTime: '.+' })}`,
      t('attack.title'),
    ),
    Shield: extendPath(
      home,
      t('shield.spokenScore', { score: '.+', tier: '.+' }),
      t('shield.title'),
    ),
    Overuse: extendPath(home, t('overuse.title')),
    Medications: medications,
    MedicationForm: extendPath(medications, 'Sumatriptan', t('medications.edit')),
    Intakes: extendPath(treatments, t('medications.intakes.title')),
    IntakeForm: extendPath(treatments, t('medications.intakes.add'), t('medications.intakes.new')),
    PreventiveDetail: extendPath(treatments, 'Propranolol'),
    ScheduleForm: extendPath(
      treatments,
      t('treatments.preventives.add'),
      t('treatments.schedule.new'),
    ),
    Injections: extendPath(treatments, '(Erenumab|Érénumab)', t('injections.title')),
    InjectionForm: extendPath(treatments, t('injections.add'), t('injections.new')),
    Habits: extendMenuPath(more, 'Habits'),
    Reports: extendMenuPath(more, 'Reports'),
    Cycle: extendMenuPath(more, 'Cycle'),
    QuickStartGuide: extendMenuPath(more, 'QuickStartGuide'),
    UrgentHelp: extendMenuPath(more, 'UrgentHelp'),
    Settings: settings,
    TrackedDays: extendMenuPath(settings, 'TrackedDays'),
    DataSources: extendMenuPath(settings, 'DataSources'),
    Backup: extendMenuPath(settings, 'Backup'),
    Restore: extendMenuPath(settings, 'Restore'),
    Export: extendMenuPath(settings, 'Export'),
    Import: extendMenuPath(settings, 'Import'),
    Security: extendMenuPath(settings, 'Security'),
    DeleteData: extendMenuPath(settings, 'DeleteData'),
    About: about,
    Licenses: extendMenuPath(about, 'Licenses'),
    // Last, because it leaves an attack open, which turns the theme dark.
    CloseAttack: extendPath(openAttack, t('attack.open.close'), t('attack.close.title')),
  };
}
