import {useLocalization} from '../hooks/useLocalization';
import {formatAmount} from '../i18n/localization';
import {Figure} from './Figure';

export function VolumeFigure({totalHundredths, isLowerBound, ...figureProps}) {
  const {describeVolume} = useLocalization();
  return (
    <Figure
      value={formatAmount(totalHundredths, isLowerBound)}
      spokenValue={describeVolume(totalHundredths, isLowerBound)}
      unit="mL"
      {...figureProps}
    />
  );
}
