import {useNavigation} from '@react-navigation/native';
import {useReducer} from 'react';
import {Banner} from '../../components/Banner';
import {findWarningSign} from '../../domain/warningSigns';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {useMinuteTimer} from '../../hooks/useMinuteTimer';
import {openHelp} from '../../navigation/destinations';
import {getNow} from '../../store/clock';

export function WarningCard() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const diary = useDiary();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const warningSign = findWarningSign(diary, getNow());

  // A sign also expires as time passes.
  useMinuteTimer(forceRender);

  if (!warningSign) {
    return null;
  }
  return (
    <Banner
      icon="hand-heart-outline"
      message={t(`home.warningSigns.${warningSign}`)}
      linkLabel={t('info.helpNow')}
      onPress={() => openHelp(navigation)}
    />
  );
}
