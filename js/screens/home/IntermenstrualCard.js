import {Banner} from '../../components/Banner';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';

/** New entries inherit the mark of an open `period`, so Home shows the mark and offers to remove it. */
export function IntermenstrualCard({period}) {
  const {t} = useLocalization();
  const [setIntermenstrual] = useTask(useActions().setIntermenstrual);
  return (
    <Banner
      icon="water-alert-outline"
      message={t('home.intermenstrualNote')}
      linkLabel={t('home.countAsPeriod')}
      onPress={() => setIntermenstrual(period.id, false)}
    />
  );
}
