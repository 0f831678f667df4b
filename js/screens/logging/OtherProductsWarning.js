import {useEffect, useState} from 'react';
import {Banner} from '../../components/Banner';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';

/** Appears on the first form of each run of the app, if the profile lists other products. */
export function OtherProductsWarning() {
  const {t} = useLocalization();
  const {markProductWarningShown} = useActions();
  const isDue = useAppState((state) => state.profile.productTypes.includes('other') && !state.hasShownProductWarning);
  const [isVisible] = useState(isDue);

  useEffect(() => {
    if (isVisible) {
      markProductWarningShown();
    }
  }, [isVisible, markProductWarningShown]);

  return isVisible ? <Banner message={t('logging.otherProducts')} /> : null;
}
