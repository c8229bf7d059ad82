import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { ROUTE_NAMES } from '../../../app/routes';
import { createTestDependencies } from '../../../test/createTestDependencies';
import {
  enterText,
  openMenuPath,
  openTab,
  pressButton,
  pressSteps,
  renderApp,
} from '../../../test/renderApp';
import { buildPatientJournal, REPORT_NOW } from '../../../test/reportJournals';
import { listScreenPaths } from '../../../test/screenPaths';
import { getTranslator } from '../../i18n';

const screenPaths = listScreenPaths(getTranslator('en'));

describe('navigation', () => {
  const journal = buildPatientJournal('episodic');

  it.each(ROUTE_NAMES)('reaches %s from Home', async (routeName) => {
    await renderApp(await createTestDependencies({ ...journal, now: REPORT_NOW }));
    const { steps, heading } = screenPaths[routeName];

    await pressSteps(steps);

    expect(screen.getAllByRole('heading', { name: heading })[0]).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Android’s back action', () => {
    function pressHardwareBack() {
      return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    it('returns to the previous screen', async () => {
      await renderApp(await createTestDependencies());
      await openMenuPath('Settings', 'Export');

      await pressHardwareBack();

      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    it('asks before dropping a draft', async () => {
      await renderApp(await createTestDependencies());
      await openTab('History');
      await pressButton('Add a past attack');
      await enterText('Notes', 'draft');

      await pressHardwareBack();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('returns from the report preview to its options', async () => {
      await renderApp(await createTestDependencies());
      await openMenuPath('Reports');
      await pressButton('Preview the report');

      await pressHardwareBack();

      expect(screen.getByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
    });
  });
}
