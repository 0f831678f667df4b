import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ButtonRow} from '../../components/ButtonRow';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {FORM_ROUTE_BY_METHOD} from '../../navigation/destinations';
import {selectOpenPeriod, selectTodayMethod} from '../../store/selectors';
import {EndPeriodDialog} from '../period/EndPeriodDialog';

export function HomeActions() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const [startPeriod] = useTask(useActions().startPeriod);
  const openPeriod = useAppState(selectOpenPeriod);
  const method = useAppState(selectTodayMethod);
  const [endingPeriod, setEndingPeriod] = useState(null);

  return (
    <>
      <ButtonRow
        secondary={
          openPeriod
            ? {label: t('home.endPeriod'), onPress: () => setEndingPeriod(openPeriod)}
            : {label: t('home.startPeriod'), onPress: startPeriod}
        }
        primary={{
          icon: 'plus',
          label: t(`logging.titles.${method}`),
          onPress: () => navigation.navigate(FORM_ROUTE_BY_METHOD[method]),
        }}
      />
      {endingPeriod && <EndPeriodDialog period={endingPeriod} onDismiss={() => setEndingPeriod(null)} />}
    </>
  );
}
