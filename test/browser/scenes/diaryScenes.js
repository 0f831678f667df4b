const LOG_CHANGE = 'logging.titles.pictogram';
const CALENDAR = 'calendar.title';
const PERIOD = [CALENDAR, 'calendar.viewPeriod'];
const DAY_MS = 24 * 60 * 60 * 1000;

async function failSave(driver) {
  await driver.setPreviewState({isDiskFull: true});
  await driver.pressControlsByKey('common.save');
  await driver.waitForText(driver.t('errors.disk_full'));
}

async function saveSoonAfterSetupStart(driver) {
  await driver.pickValue(driver.t('common.date'), '2026-12-26');
  await driver.pressControlsByKey('common.save', 'common.closeMessage');
}

async function typeInvalidReading(driver) {
  await driver.pressControls(/ 2\.? Januar/);
  await driver.pressControlsByKey('day.title');
  await driver.typeText(driver.t('day.cupField'), '250');
  await driver.pressControlsByKey('day.addReading');
}

export const DIARY_SCENES = [
  {name: 'home-empty', sampleId: 'empty'},
  {name: 'home-bleeding', sampleId: 'treatment'},
  {name: 'home-quick-log', sampleId: 'treatment', keys: ['fillLevels.3']},
  {name: 'home-rating', sampleId: 'irregular'},
  {name: 'home-warning', sampleId: 'irregular', keys: ['intensities.4']},
  {name: 'home-between-periods', sampleId: 'cup'},
  {name: 'home-auto-close', sampleId: 'treatment', setUp: ({page}) => page.clock.fastForward(5 * DAY_MS)},
  {
    name: 'home-intermenstrual',
    sampleId: 'treatment',
    keys: [...PERIOD, 'period.intermenstrual', 'common.goBack', 'common.goBack'],
  },
  {name: 'home-setup-start', sampleId: 'empty', keys: [LOG_CHANGE, 'fillLevels.3'], setUp: saveSoonAfterSetupStart},
  {name: 'home-crowded', sampleId: 'crowded'},
  {name: 'dialog-end-period', sampleId: 'treatment', keys: ['home.endPeriod']},
  {name: 'dialog-same-period', sampleId: 'cup', keys: ['home.startPeriod']},
  {name: 'log-change', sampleId: 'treatment', keys: [LOG_CHANGE, 'productTypes.pad', 'fillLevels.3']},
  {name: 'log-change-two-products', sampleId: 'treatment', keys: [LOG_CHANGE, 'fillLevels.5', 'logging.addProduct']},
  {name: 'log-change-other-products', sampleId: 'cup', keys: [LOG_CHANGE]},
  {name: 'log-change-disk-full', sampleId: 'treatment', keys: [LOG_CHANGE, 'fillLevels.2'], setUp: failSave},
  {name: 'rate-today', sampleId: 'irregular', keys: ['logging.titles.diary', 'intensities.3', 'logging.clot']},
  {name: 'day-details', sampleId: 'treatment', keys: ['day.title']},
  {name: 'day-details-cup', sampleId: 'cup', keys: [CALENDAR], setUp: typeInvalidReading},
  {name: 'dialog-discard', sampleId: 'treatment', keys: ['day.title', 'day.isDizzy', 'common.goBack']},
  {name: 'calendar', sampleId: 'treatment', keys: [CALENDAR]},
  {name: 'calendar-empty', sampleId: 'empty', keys: [CALENDAR]},
  {name: 'calendar-status', sampleId: 'irregular', keys: [CALENDAR, 'statuses.unmeasured']},
  {name: 'calendar-spotting', sampleId: 'irregular', keys: [CALENDAR, 'calendar.previousMonth']},
  {
    name: 'calendar-crowded',
    sampleId: 'crowded',
    keys: [CALENDAR],
    setUp: (driver) => driver.pressControls(/ 8\.? Januar/),
  },
  {name: 'edit-entry', sampleId: 'treatment', keys: [CALENDAR, 'common.edit']},
  {name: 'dialog-delete-entry', sampleId: 'treatment', keys: [CALENDAR, 'common.delete']},
  {name: 'period', sampleId: 'treatment', keys: PERIOD},
  {name: 'period-crowded', sampleId: 'crowded', keys: PERIOD},
  {name: 'dialog-split', sampleId: 'crowded', keys: [...PERIOD, 'period.split']},
  {name: 'dialog-join', sampleId: 'cup', keys: ['home.startPeriod', 'join.new', ...PERIOD, 'period.join']},
  {name: 'dialog-delete-period', sampleId: 'treatment', keys: [...PERIOD, 'period.delete']},
];
