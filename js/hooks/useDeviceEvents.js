import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useActions, useServices} from './useApp';
import {useMinuteTimer} from './useMinuteTimer';

/** Passes the app's lifecycle, the date, connectivity and reminder presses to the store. */
export function useDeviceEvents() {
  const actions = useActions();
  const {network, notifications} = useServices();

  useMinuteTimer(actions.refreshToday);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        actions.enterForeground();
      } else if (appState === 'background') {
        actions.enterBackground();
      }
    });
    return () => subscription.remove();
  }, [actions]);

  useEffect(
    () =>
      network.subscribeToConnectivity((isConnected) => {
        if (isConnected) {
          actions.sendQueuedFeedback();
        }
      }),
    [actions, network],
  );

  useEffect(
    () => notifications.subscribeToReminderPress(() => actions.setReminderPressPending(true)),
    [actions, notifications],
  );
}
