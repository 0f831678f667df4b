import {screen} from '@testing-library/react-native';
import {getControl, pressControls} from '../../../test/app/interactions';
import {launchApp, restartApp} from '../../../test/app/launchApp';

const UNKNOWN_LABEL = 'It varies, or I’m not sure';

describe('Setup', () => {
  it('should not start without consent', async () => {
    await launchApp();

    expect(getControl(/^I understand/)).not.toBeChecked();
    expect(getControl('Get started')).toBeDisabled();
  });

  it('should keep an answer after going back a step', async () => {
    await launchApp();

    await pressControls(/^I understand/, 'Get started', 'One day more', 'Next', 'Back');

    expect(screen.getByText('29')).toBeOnTheScreen();
  });

  it('should require a product', async () => {
    await launchApp();

    await pressControls(/^I understand/, 'Get started', 'Next', 'Next', UNKNOWN_LABEL, 'Next');

    expect(getControl('Next')).toBeDisabled();
  });

  it('should store unknown answers', async () => {
    const services = await launchApp();
    await pressControls(/^I understand/, 'Get started');

    await pressControls(UNKNOWN_LABEL, 'Next', UNKNOWN_LABEL, 'Next', UNKNOWN_LABEL, 'Next', 'Pads', 'Next', 'Finish');
    await restartApp(services);
    await pressControls('Settings', 'Your profile');

    expect(screen.getAllByRole('checkbox', {name: UNKNOWN_LABEL, checked: true})).toHaveLength(3);
  });
});
