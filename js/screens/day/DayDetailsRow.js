import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components/ListRow';
import {getDay} from '../../domain/days';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {describeSymptoms} from '../../i18n/diaryDescriptions';
import {joinDetails} from '../../i18n/joinDetails';

export function DayDetailsRow({date}) {
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const days = useAppState((state) => state.days);
  const hasOtherProducts = useAppState((state) => state.profile.productTypes.includes('other'));
  const {record} = getDay(days, date);
  const summary = joinDetails([describeSymptoms(record, localization), record.note && t('day.note')]);

  return (
    <ListRow
      icon="note-text-outline"
      title={t('day.title')}
      subtitle={summary || t(hasOtherProducts ? 'day.invitationWithCup' : 'day.invitation')}
      onPress={() => navigation.navigate('DayDetails', {date})}
    />
  );
}
