import type { ComponentType } from 'react';
import type { RouteParamList } from '../src/types/navigation';
import { ShieldScreen } from './analyses/ShieldScreen';
import { AttackDetailScreen } from './attack/AttackDetailScreen';
import { CloseAttackScreen } from './attack/CloseAttackScreen';
import { HabitsScreen } from './habits/HabitsScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { AboutScreen } from './settings/AboutScreen';
import { BackupScreen } from './settings/BackupScreen';
import { CycleScreen } from './settings/CycleScreen';
import { DataSourcesScreen } from './settings/DataSourcesScreen';
import { DeleteDataScreen } from './settings/DeleteDataScreen';
import { ExportScreen } from './settings/ExportScreen';
import { ImportScreen } from './settings/ImportScreen';
import { LicensesScreen } from './settings/LicensesScreen';
import { QuickStartGuideScreen } from './settings/QuickStartGuideScreen';
import { RestoreScreen } from './settings/RestoreScreen';
import { SecurityScreen } from './settings/SecurityScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TrackedDaysScreen } from './settings/TrackedDaysScreen';
import { UrgentHelpScreen } from './settings/UrgentHelpScreen';
import { AnalysesScreen } from './tabs/AnalysesScreen';
import { HistoryScreen } from './tabs/HistoryScreen';
import { HomeScreen } from './tabs/HomeScreen';
import { MoreScreen } from './tabs/MoreScreen';
import { TreatmentsScreen } from './tabs/TreatmentsScreen';
import { InjectionFormScreen } from './treatments/InjectionFormScreen';
import { InjectionsScreen } from './treatments/InjectionsScreen';
import { IntakeFormScreen } from './treatments/IntakeFormScreen';
import { IntakesScreen } from './treatments/IntakesScreen';
import { MedicationFormScreen } from './treatments/MedicationFormScreen';
import { MedicationsScreen } from './treatments/MedicationsScreen';
import { OveruseScreen } from './treatments/OveruseScreen';
import { PreventiveDetailScreen } from './treatments/PreventiveDetailScreen';
import { ScheduleFormScreen } from './treatments/ScheduleFormScreen';

/** The first route is the initial one. */
export const SCREENS: Record<keyof RouteParamList, ComponentType> = {
  Home: HomeScreen,
  History: HistoryScreen,
  Analyses: AnalysesScreen,
  Treatments: TreatmentsScreen,
  More: MoreScreen,
  AttackDetail: AttackDetailScreen,
  CloseAttack: CloseAttackScreen,
  Shield: ShieldScreen,
  Overuse: OveruseScreen,
  Medications: MedicationsScreen,
  MedicationForm: MedicationFormScreen,
  Intakes: IntakesScreen,
  IntakeForm: IntakeFormScreen,
  PreventiveDetail: PreventiveDetailScreen,
  ScheduleForm: ScheduleFormScreen,
  Injections: InjectionsScreen,
  InjectionForm: InjectionFormScreen,
  Habits: HabitsScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  TrackedDays: TrackedDaysScreen,
  Cycle: CycleScreen,
  DataSources: DataSourcesScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  Security: SecurityScreen,
  DeleteData: DeleteDataScreen,
  QuickStartGuide: QuickStartGuideScreen,
  UrgentHelp: UrgentHelpScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};

export const ROUTE_NAMES = Object.keys(SCREENS) as (keyof RouteParamList)[];
