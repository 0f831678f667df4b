import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useActions, useAppState} from '../../hooks/useApp';
import {FORM_ROUTE_BY_METHOD} from '../../navigation/destinations';
import {selectTodayMethod} from '../../store/selectors';

/** Opens the logging form after a reminder was pressed. The app lock covers the form like any other screen. */
export function useReminderPress() {
  const navigation = useNavigation();
  const {setReminderPressPending} = useActions();
  const isPending = useAppState((state) => state.isReminderPressPending);
  const routeName = FORM_ROUTE_BY_METHOD[useAppState(selectTodayMethod)];

  useEffect(() => {
    if (!isPending) {
      return;
    }
    setReminderPressPending(false);
    // A form that is already open can belong to another entry or day, so it is never reused.
    navigation.push(routeName);
  }, [isPending, navigation, routeName, setReminderPressPending]);
}
