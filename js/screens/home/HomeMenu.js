import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {DayDetailsRow} from '../day/DayDetailsRow';

const MENU_ITEMS = [
  {routeName: 'Calendar', icon: 'calendar-month-outline', titleKey: 'calendar.title'},
  {routeName: 'Reports', icon: 'file-document-outline', titleKey: 'reports.title'},
  {routeName: 'Trends', icon: 'chart-bar', titleKey: 'trends.title'},
  {routeName: 'Info', icon: 'information-outline', titleKey: 'info.title'},
  {routeName: 'Settings', icon: 'cog-outline', titleKey: 'settings.title'},
];

export const HomeMenu = memo(function HomeMenuView({isBleeding}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);

  return (
    <ListCard>
      {isBleeding && <DayDetailsRow date={today} />}
      {MENU_ITEMS.map(({routeName, icon, titleKey}) => (
        <ListRow key={routeName} icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(routeName)} />
      ))}
    </ListCard>
  );
});
