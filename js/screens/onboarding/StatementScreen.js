import {Article} from '../../components/Article';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useLocalization} from '../../hooks/useLocalization';
import {getCoefficientContext} from '../../i18n/getCoefficientContext';

export function StatementScreen() {
  const {t} = useLocalization();
  const coefficientStatus = t('statement.coefficients', getCoefficientContext());
  return (
    <Screen title={t('statement.title')}>
      <Card>
        <Article text={t('statement.lines', {joinArrays: '\n', coefficientStatus})} />
      </Card>
    </Screen>
  );
}
