import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, RATED_PERIOD} from '../../../test/app/diaries';
import {
  advanceTime,
  doubleTapControl,
  getControl,
  pickValue,
  pressControls,
  pressElement,
  queryControls,
  typeText,
} from '../../../test/app/interactions';
import {HOUR_MS, launchApp, MINUTE_MS, restartApp, suspendApp, TODAY} from '../../../test/app/launchApp';
import {buildChange, buildRating} from '../../../test/builders';

const SLOW_WRITE_MS = 2000;
const DISK_FULL_TEXT = /^Not saved: your phone is full/;

function getTodayTotal() {
  return screen.getByLabelText(/^Today: /);
}

describe('Quick log', () => {
  it('should store a change of the last product in one tap', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});

    await pressControls('Fully soaked');
    await restartApp(services);

    expect(getTodayTotal()).toHaveAccessibleName('Today: 18 millilitres');
  });

  it.each([
    ['remove the change on Undo', OPEN_PERIOD, ['Half', 'Undo'], 6],
    ['add a clot afterwards', OPEN_PERIOD, ['Half', 'Add clot'], 13],
    ['add a leak after a clot', OPEN_PERIOD, ['Half', 'Add clot', 'Add leak'], 15],
    ['remove the change and its added leak on Undo', OPEN_PERIOD, ['Half', 'Add leak', 'Undo'], 6],
    ['undo only the latest of two changes', OPEN_PERIOD, ['Fully soaked', 'Half', 'Undo'], 18],
    ['replace the rating in one tap', RATED_PERIOD, ['Heavy'], 30],
    ['restore the replaced rating on Undo', RATED_PERIOD, ['Heavy', 'Undo'], 15],
    ['add a clot after repeating the current rating', RATED_PERIOD, ['Moderate', 'Add clot'], 16],
  ])('should %s', async (_, diary, labels, expectedMl) => {
    await launchApp({diary});

    await pressControls(...labels);

    expect(getTodayTotal()).toHaveAccessibleName(`Today: ${expectedMl} millilitres`);
  });

  it('should save once on a double tap', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await doubleTapControl('Half');

    expect(getTodayTotal()).toHaveAccessibleName('Today: 12 millilitres');
  });

  it('should not drop a change while the previous one is being written', async () => {
    const {files} = await launchApp({diary: OPEN_PERIOD});
    const {writeFile} = files;
    jest.spyOn(files, 'writeFile').mockImplementationOnce(async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
      return writeFile(...args);
    });

    await pressControls('Half', 'Fully soaked');
    await advanceTime(MINUTE_MS);

    expect(getTodayTotal()).toHaveAccessibleName('Today: 24 millilitres');
  });

  it('should not count a change whose save failed', async () => {
    const {files} = await launchApp({diary: OPEN_PERIOD});
    files.setDiskFull(true);

    await pressControls('Half');

    expect(screen.getByText(DISK_FULL_TEXT)).toBeOnTheScreen();
    expect(getTodayTotal()).toHaveAccessibleName('Today: 6 millilitres');
  });
});

describe('Log change', () => {
  it('should save a repeat product in three taps', async () => {
    await launchApp({diary: {entries: [buildChange('2027-01-08', {size: 'tampon_super'})]}});

    await pressControls('Log change', 'Fully soaked', 'Save');

    expect(getTodayTotal()).toHaveAccessibleName('Today: 9 millilitres');
  });

  it('should save once on a double tap', async () => {
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('Log change', 'Half');

    await doubleTapControl('Save');

    expect(getTodayTotal()).toHaveAccessibleName('Today: 12 millilitres');
  });

  it('should save two products as two entries with one clot and one leak', async () => {
    await launchApp({diary: buildDiary('2027-01-08')});
    await pressControls('Log change', 'Tampon', 'Super', 'Fully soaked', 'Add a product worn at the same time');

    await pressElement(queryControls('Half').at(-1));
    await pressControls('Clot larger than a coin', 'Leak or flooding', 'Save', 'Calendar');

    expect(queryControls('Edit')).toHaveLength(2);
    expect(getControl('Saturday 9 January, 18 millilitres')).toBeOnTheScreen();
  });

  it('should date an entry by the time of the save when midnight passes in the form', async () => {
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('Log change', 'Fully soaked');

    await suspendApp(13 * HOUR_MS);
    await pressControls('Save');

    expect(screen.getByLabelText('Sunday 10 January: 12 millilitres')).toBeOnTheScreen();
  });

  it('should warn about other products once per session', async () => {
    const warningText = /^The pictures only cover pads and tampons/;
    const services = await launchApp({diary: {profile: {productTypes: ['pad', 'other']}}});

    await pressControls('Log change');
    expect(screen.getByText(warningText)).toBeOnTheScreen();

    await pressControls('Go back', 'Log change');
    expect(screen.queryByText(warningText)).toBeNull();

    await restartApp(services);
    await pressControls('Log change');
    expect(screen.getByText(warningText)).toBeOnTheScreen();
  });

  it('should keep the form after a failed save', async () => {
    const {files} = await launchApp({diary: OPEN_PERIOD});
    files.setDiskFull(true);

    await pressControls('Log change', 'Half', 'Save');

    expect(screen.getByText(DISK_FULL_TEXT)).toBeOnTheScreen();
    expect(getControl('Half')).toBeChecked();
  });

  it('should save the current values once on retry', async () => {
    const {files} = await launchApp({diary: OPEN_PERIOD});
    files.setDiskFull(true);
    await pressControls('Log change', 'Half', 'Save');
    files.setDiskFull(false);

    await pressControls('Fully soaked', 'Try again');

    expect(getTodayTotal()).toHaveAccessibleName('Today: 18 millilitres');
  });

  it('should not store a product without a picture on retry', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    services.files.setDiskFull(true);
    await pressControls('Log change', 'Half', 'Save');
    services.files.setDiskFull(false);

    await pressControls('Add a product worn at the same time', 'Try again');
    await restartApp(services);

    expect(getTodayTotal()).toHaveAccessibleName('Today: 6 millilitres');
  });

  it('should lead to the rating form for a date in a rated period', async () => {
    await launchApp({diary: {entries: [buildRating('2026-12-20')]}});
    await pressControls('Log change');

    await pickValue('Date', '2026-12-21');
    await pressControls(/Open the form for that day$/);

    expect(screen.getByText('How was your bleeding on Monday 21 December?')).toBeOnTheScreen();
  });
});

describe('help link', () => {
  it.each([
    ['Log change', OPEN_PERIOD],
    ['Rate today', RATED_PERIOD],
  ])('should open the help answer from %s', async (formLabel, diary) => {
    await launchApp({diary});

    await pressControls(formLabel, 'When to get help');

    expect(screen.getByText(/^Call emergency services/)).toBeOnTheScreen();
  });
});

describe('join question', () => {
  beforeEach(async () => {
    await launchApp({diary: buildDiary('2027-01-03')});
    await pressControls('Log change', 'Half', 'Save');
  });

  it('should continue the earlier period on "Same period"', async () => {
    await pressControls('Same period');

    expect(screen.getByLabelText('This period: at least 12 millilitres')).toBeOnTheScreen();
  });

  it('should start another period on "New period"', async () => {
    await pressControls('New period');

    expect(screen.getByLabelText('This period: 6 millilitres')).toBeOnTheScreen();
  });

  it('should keep the form unsaved on Cancel', async () => {
    await pressControls('Cancel');
    expect(getControl('Half')).toBeChecked();

    await pressControls('Save', 'New period');
    expect(getTodayTotal()).toHaveAccessibleName('Today: 6 millilitres');
  });
});

describe('How the day went', () => {
  const CUP_PROFILE = {productTypes: ['pad', 'other']};

  it('should store symptoms and a note', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    await pressControls('How the day went', 'Severe', 'Very tired', 'Missed work, school or plans');
    await typeText('Note', 'Stayed in bed');

    await pressControls('Save');
    await restartApp(services);
    await pressControls(/Severe pain · Very tired · Missed work/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stayed in bed');
  });

  it('should open no period', async () => {
    await launchApp({diary: {}});

    await pressControls('Calendar', 'How the day went', 'Severe', 'Save', 'Go back');

    expect(screen.getByText('Not bleeding')).toBeOnTheScreen();
  });

  it('should reject a note over 1,000 characters and keep its text', async () => {
    const note = 'a'.repeat(1001);
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('How the day went');

    await typeText('Note', note);
    await pressControls('Save');

    expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });

  it('should not offer cup readings without other products', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await pressControls('How the day went');

    expect(screen.queryByLabelText('Fluid in mL')).toBeNull();
  });

  it('should make the total a lower bound without adding a cup reading to it', async () => {
    await launchApp({diary: {...OPEN_PERIOD, profile: CUP_PROFILE}});
    await pressControls('How the day went');

    await typeText('Fluid in mL', '20');
    await pressControls('Add reading', 'Save');

    expect(screen.getByLabelText('This period: at least 6 millilitres')).toBeOnTheScreen();
  });

  it('should also save a cup reading that was typed but not added', async () => {
    await launchApp({diary: {profile: CUP_PROFILE, dayRecords: [{date: TODAY, cupFluidMl: [20]}]}});
    await pressControls('Calendar', 'How the day went');

    await typeText('Fluid in mL', '15');
    await pressControls('Save');

    expect(getControl('Cup or disc, 20 + 15 mL of fluid')).toBeOnTheScreen();
  });

  it('should reject a cup reading that is not a number', async () => {
    await launchApp({diary: {...OPEN_PERIOD, profile: CUP_PROFILE}});
    await pressControls('How the day went');

    await typeText('Fluid in mL', 'half');
    await pressControls('Save');

    expect(screen.getByText(/^Enter the amount as a number/)).toBeOnTheScreen();
  });
});
