import type { en } from '../en';
import { about } from './about';
import { analyses } from './analyses';
import { attack } from './attack';
import { backup } from './backup';
import { catalog } from './catalog';
import { common } from './common';
import { context } from './context';
import { csvImport } from './csvImport';
import { cycle } from './cycle';
import { dataExport } from './dataExport';
import { dataSources } from './dataSources';
import { deleteData } from './deleteData';
import { errors } from './errors';
import { evidence } from './evidence';
import { format } from './format';
import { habits } from './habits';
import { history } from './history';
import { injections } from './injections';
import { medications } from './medications';
import { medicationSearch } from './medicationSearch';
import { menu } from './menu';
import { onboarding } from './onboarding';
import { overuse } from './overuse';
import { reminders } from './reminders';
import { report } from './report';
import { reportScreen } from './reportScreen';
import { restore } from './restore';
import { security } from './security';
import { settings } from './settings';
import { shield } from './shield';
import { surfaces } from './surfaces';
import { tracking } from './tracking';
import { treatments } from './treatments';
import { urgentHelp } from './urgentHelp';

export const fr: typeof en = {
  about,
  analyses,
  attack,
  backup,
  catalog,
  common,
  context,
  csvImport,
  cycle,
  dataExport,
  dataSources,
  deleteData,
  errors,
  evidence,
  format,
  habits,
  history,
  injections,
  medications,
  medicationSearch,
  menu,
  onboarding,
  overuse,
  reminders,
  report,
  reportScreen,
  restore,
  security,
  settings,
  shield,
  surfaces,
  tracking,
  treatments,
  urgentHelp,
};
