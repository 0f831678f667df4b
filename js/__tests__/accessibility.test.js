import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, useColorScheme} from 'react-native';
import {listContrastViolations, listControlViolations} from '../../test/app/accessibilityAudit';
import {buildDiary, OPEN_PERIOD, RATED_PERIOD, TWO_PERIODS} from '../../test/app/diaries';
import {damageCurrentMonth, enableAppLock, exportBackup, openBackup} from '../../test/app/flows';
import {enterPin, performAction, pressControls, typeText} from '../../test/app/interactions';
import {launchApp, MINUTE_MS, restartApp, suspendApp, TODAY} from '../../test/app/launchApp';
import {App} from '../App';
import {ROUTES_BY_MODE} from '../navigation/routes';

const DIARY = {
  profile: {productTypes: ['pad', 'tampon', 'other']},
  entries: [...TWO_PERIODS.entries, ...buildDiary('2026-12-30', '2027-01-08', TODAY).entries],
  dayRecords: [{date: TODAY, isDizzy: true, cupFluidMl: [20]}],
  treatments: [{name: 'Coil', startDate: '2026-11-20', endDate: TODAY}],
};

/** Returns a function that launches the app with `diary` and presses `labels`. */
function createScene(diary, ...labels) {
  return async () => {
    const services = await launchApp({diary});
    await pressControls(...labels);
    return services;
  };
}

const SCENES_BY_ROUTE = {
  Welcome: createScene(null),
  Statement: createScene(null, 'Read the full statement'),
  Setup: createScene(null, /^I understand/, 'Get started'),
  Restore: createScene(null, 'Restore a backup'),
  Home: createScene(DIARY, 'Half'),
  LogChange: createScene(DIARY, 'Log change', 'Half', 'Add a product worn at the same time'),
  RateDay: createScene(RATED_PERIOD, 'Rate today'),
  DayDetails: createScene(DIARY, 'How the day went'),
  Calendar: createScene(DIARY, 'Calendar', 'Previous month'),
  Period: createScene(DIARY, 'Calendar', 'View period'),
  Trends: createScene(DIARY, 'Trends'),
  Treatment: createScene(DIARY, 'Trends', 'Edit, Coil'),
  Reports: createScene(TWO_PERIODS, 'Reports', 'New report', 'Create report', 'Save', 'Go back'),
  NewReport: createScene(DIARY, 'Reports', 'New report'),
  ReportPreview: createScene(TWO_PERIODS, 'Reports', 'New report', 'Create report', 'Save'),
  Info: createScene({}, 'Info'),
  Answer: createScene({}, 'Info', 'When to get help now'),
  Settings: createScene({}, 'Settings'),
  Method: createScene({}, 'Settings', 'Method'),
  Profile: createScene({}, 'Settings', 'Your profile'),
  PinSetting: createScene({}, 'Settings', 'App lock'),
  Backup: createScene({}, 'Settings', 'Back up and restore'),
  RecoveryCode: createScene({}, 'Settings', 'Back up and restore', 'Show recovery code'),
  About: createScene({}, 'Settings', 'About Milli'),
  Licenses: createScene({}, 'Settings', 'About Milli', 'Licences'),
  Feedback: async () => {
    const services = await launchApp({diary: {}});
    services.server.setResponse({status: 400});
    await pressControls('Settings', 'Send feedback');
    await typeText('Your feedback', 'Thank you');
    await pressControls('Send');
    return services;
  },
  StartupFailure: async () => {
    const services = await launchApp({diary: {}});
    services.keyStore.items.clear();
    await restartApp(services);
    return services;
  },
};

const SCENES_BY_OVERLAY = {
  'the end dialog': createScene(DIARY, 'End period'),
  'the join question': createScene(buildDiary('2027-01-03'), 'Start period'),
  'the split dialog': createScene(DIARY, 'Calendar', 'View period', 'Split into two periods'),
  'a confirmation dialog': createScene(DIARY, 'Calendar', 'Delete'),
  'the discard question': createScene(DIARY, 'How the day went', 'Severe', 'Go back'),
  'the language dialog': createScene({}, 'Settings', 'Language'),
  'the Delete all data dialog': createScene({}, 'Settings', 'Delete all data'),
  'the damage dialog': async () => {
    const services = await launchApp({diary: {}});
    await damageCurrentMonth(services);
    return services;
  },
  'the restore dialog': async () => {
    const services = await launchApp({diary: {}});
    await openBackup(services, await exportBackup(services));
    return services;
  },
  'the lock screen': async () => {
    const services = await launchApp({diary: {}});
    await enableAppLock();
    await suspendApp(MINUTE_MS);
    await enterPin('000000');
    return services;
  },
};

function enableDarkScheme(services) {
  useColorScheme.mockReturnValue('dark');
  return performAction(() => screen.rerender(<App services={services} />));
}

afterEach(() => {
  useColorScheme.mockReturnValue('light');
});

describe('theme', () => {
  it('should follow the system color scheme', async () => {
    await enableDarkScheme(await launchApp({diary: {}}));

    expect(screen.getByText('Milli')).toHaveStyle({color: '#E8F2F1'});
  });
});

describe('roles, names and text contrast', () => {
  it('should be audited on every route', () => {
    const routeNames = Object.values(ROUTES_BY_MODE).flatMap(Object.keys);

    expect(new Set(Object.keys(SCENES_BY_ROUTE))).toEqual(new Set(routeNames));
  });

  it.each(Object.entries({...SCENES_BY_ROUTE, ...SCENES_BY_OVERLAY}))(
    'should have no violation on %s in either theme',
    async (_, openScene) => {
      const services = await openScene();
      expect(listControlViolations()).toEqual([]);
      expect(listContrastViolations()).toEqual([]);

      await enableDarkScheme(services);
      expect(listContrastViolations()).toEqual([]);
    },
  );
});

describe('announcements', () => {
  beforeEach(() => {
    AccessibilityInfo.announceForAccessibility.mockClear();
  });

  it('should announce a save', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await pressControls('Half');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved: Night pad · 6 mL');
  });

  it('should announce an error', async () => {
    const {files} = await launchApp({diary: OPEN_PERIOD});
    files.setDiskFull(true);

    await pressControls('Half');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Not saved/));
  });
});
