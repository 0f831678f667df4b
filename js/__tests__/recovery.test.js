import {screen} from '@testing-library/react-native';
import {OPEN_PERIOD, TWO_PERIODS} from '../../test/app/diaries';
import {damageCurrentMonth} from '../../test/app/flows';
import {pressControls} from '../../test/app/interactions';
import {launchApp, restartApp} from '../../test/app/launchApp';

describe('damage', () => {
  it('should name the damaged month', async () => {
    await damageCurrentMonth(await launchApp({diary: {}}));

    expect(screen.getByText('Entries of January 2027')).toBeOnTheScreen();
    expect(screen.getByText('Could not be read.')).toBeOnTheScreen();
  });

  it('should say when an earlier version was recovered', async () => {
    await damageCurrentMonth(await launchApp({diary: OPEN_PERIOD}));

    expect(screen.getByText(/^An earlier version was recovered/)).toBeOnTheScreen();
  });

  it('should open the other months without a dialog once acknowledged', async () => {
    const services = await launchApp({diary: TWO_PERIODS});
    await damageCurrentMonth(services);

    await pressControls('Continue');
    await restartApp(services);

    expect(screen.getByLabelText('Last period: at least 85 millilitres')).toBeOnTheScreen();
  });
});

describe('render error', () => {
  beforeEach(async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    services.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});

    await pressControls('Log change', 'Time');
    errorLog.mockRestore();
  });

  it('should show the crash screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('should return to the diary on retry', async () => {
    await pressControls('Try again');
    expect(screen.getByLabelText('Today: 6 millilitres')).toBeOnTheScreen();
  });
});
