import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {OPEN_PERIOD} from '../../test/app/diaries';
import {performAction, pressControls, typeText} from '../../test/app/interactions';
import {launchApp} from '../../test/app/launchApp';
import {ROUTES_BY_MODE} from '../navigation/routes';

/** Wraps the screen of `routeName` in a Profiler. Returns the mock that is called for each of its commits. */
function profileRoute(routeName) {
  const onRender = jest.fn();
  const RouteScreen = ROUTES_BY_MODE.diary[routeName];
  function ProfiledScreen(props) {
    return (
      <Profiler id={routeName} onRender={onRender}>
        <RouteScreen {...props} />
      </Profiler>
    );
  }
  jest.replaceProperty(ROUTES_BY_MODE, 'diary', {...ROUTES_BY_MODE.diary, [routeName]: ProfiledScreen});
  return onRender;
}

describe('mounted screens', () => {
  it('should re-render Home when an entry is saved', async () => {
    const onRender = profileRoute('Home');
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('Calendar', 'Add to this day', 'Half');
    onRender.mockClear();

    await pressControls('Save');

    expect(onRender).toHaveBeenCalled();
  });

  it.each([
    ['Settings', 'About Milli'],
    ['Info', 'What is PMS?'],
    ['Reports', 'New report'],
  ])('should not re-render %s when an entry is saved', async (routeName, nextLabel) => {
    const onRender = profileRoute(routeName);
    const {notifications} = await launchApp({diary: OPEN_PERIOD});
    await pressControls(routeName, nextLabel);
    await performAction(notifications.pressReminder);
    await pressControls('Half');
    onRender.mockClear();

    await pressControls('Save');

    expect(screen.getByText('Saved: 6 mL')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });

  it('should not re-render Home when a report is saved', async () => {
    const onRender = profileRoute('Home');
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('Reports', 'New report', 'Create report');
    onRender.mockClear();

    await pressControls('Save');

    expect(screen.getByText('Report saved')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });

  it('should not re-render Home when a treatment is saved', async () => {
    const onRender = profileRoute('Home');
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('Trends', 'Add a treatment');
    await typeText('Name of the treatment', 'Coil');
    onRender.mockClear();

    await pressControls('Save');

    expect(screen.getByText('Coil')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });
});
