import {screen} from '@testing-library/react-native';
import {pressControls, typeText} from '../../../test/app/interactions';
import {launchApp, restartApp} from '../../../test/app/launchApp';

describe('feedback', () => {
  let services;

  async function sendFeedback(text) {
    await typeText('Your feedback', text);
    await pressControls('Send');
  }

  beforeEach(async () => {
    services = await launchApp({diary: {}});
    await pressControls('Settings', 'Send feedback');
  });

  it('should send only the text, the app version and the OS name', async () => {
    await sendFeedback('Thank you');

    expect(services.server.requests).toEqual([
      {path: '/feedback', body: {text: 'Thank you', appVersion: '1.0.0', os: services.device.getOsName()}},
    ]);
  });

  it('should count an emoji as one character', async () => {
    await typeText('Your feedback', '😀'.repeat(1000));

    expect(screen.getByText('1,000 of 1,000')).toBeOnTheScreen();
  });

  it.each([
    ['blank', ' \n ', 'Write a few words first.'],
    ['over-long', 'a'.repeat(1002), 'That’s 2 characters too long.'],
  ])('should not send %s text', async (_, text, expectedMessage) => {
    await sendFeedback(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.server.requests).toEqual([]);
  });

  it('should offer a retry after a 4xx response', async () => {
    services.server.setResponse({status: 400});
    await sendFeedback('Thank you');
    expect(screen.getByText('Failed')).toBeOnTheScreen();

    services.server.setResponse({status: 204});
    await pressControls('Try again');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('should retry at the next start after a 5xx response', async () => {
    services.server.setResponse({status: 503});
    await sendFeedback('Thank you');
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    services.server.setResponse({status: 204});
    await restartApp(services);
    await pressControls('Settings', 'Send feedback');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });
});
