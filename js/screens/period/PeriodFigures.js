import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {FigureRow} from '../../components/FigureRow';
import {Text} from '../../components/Text';
import {VolumeFigure} from '../../components/VolumeFigure';
import {useLocalization} from '../../hooks/useLocalization';
import {describeTotalNotes, formatPbacScore} from '../../i18n/periodDescriptions';

/** `summary` is the result of `summarizePeriod`. */
export function PeriodFigures({summary}) {
  const localization = useLocalization();
  const {t} = localization;
  const {method, products, cup} = summary;

  return (
    <Card>
      <FigureRow columnCount={3}>
        <VolumeFigure
          label={t('report.columns.total')}
          totalHundredths={summary.totalHundredths}
          isLowerBound={summary.isLowerBound}
        />
        <VolumeFigure label={t('report.columns.peakDay')} totalHundredths={summary.peakHundredths} />
        <Figure
          label={t('report.columns.daysLogged')}
          value={String(summary.loggedDayCount)}
          unit={t('report.ofTotal', {total: summary.lengthDays})}
        />
        {products && <Figure label={t('report.columns.products')} value={String(products.productCount)} />}
        {products && <Figure label={t('report.columns.nightChanges')} value={String(products.nightChangeCount)} />}
        {products && <Figure label={t('period.pbacScore')} value={formatPbacScore(summary)} />}
        {method && <Figure label={t('report.columns.clots')} value={String(summary.clotCount)} />}
        {method && <Figure label={t('report.columns.leaks')} value={String(summary.leakCount)} />}
        {cup && <Figure label={t('period.cupFluid')} value={String(cup.fluidMl)} unit="mL" />}
      </FigureRow>
      <Text variant="caption" color="mutedText">
        {describeTotalNotes([summary], localization)}
      </Text>
    </Card>
  );
}
