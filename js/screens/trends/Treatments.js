import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {TreatmentCard} from './TreatmentCard';

export function Treatments() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const treatments = useAppState((state) => state.treatments);

  return (
    <>
      {treatments.map((treatment) => (
        <TreatmentCard
          key={treatment.id}
          treatment={treatment}
          onEdit={() => navigation.navigate('Treatment', {treatment})}
        />
      ))}
      <ListCard>
        <ListRow
          icon="pill"
          title={t('treatment.add')}
          subtitle={t('treatment.addHint')}
          onPress={() => navigation.navigate('Treatment')}
        />
      </ListCard>
    </>
  );
}
