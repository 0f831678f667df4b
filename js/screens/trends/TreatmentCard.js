import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {FigureRow} from '../../components/FigureRow';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {VolumeFigure} from '../../components/VolumeFigure';
import {markTruncatedPeriods} from '../../domain/lostMonths';
import {compareTreatment} from '../../domain/treatments';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {describeTreatmentDates} from '../../i18n/diaryDescriptions';
import {SPACING} from '../../theme/tokens';

function MeanFigure({label, mean}) {
  const {t} = useLocalization();
  if (mean === null) {
    return <VolumeFigure label={label} totalHundredths={null} />;
  }
  const {periodCount, ...volume} = mean;
  return <VolumeFigure label={`${label} (${t('common.periodCount', {count: periodCount})})`} {...volume} />;
}

export function TreatmentCard({treatment, onEdit}) {
  const localization = useLocalization();
  const {t} = localization;
  const periods = useAppState((state) => state.periods);
  const lostMonths = useAppState((state) => state.lostMonths);
  const comparisons = compareTreatment(treatment, markTruncatedPeriods(periods, lostMonths));

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="title">
            {treatment.name}
          </Text>
          <Text variant="caption" color="mutedText">
            {describeTreatmentDates(treatment, localization)}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          color="mutedText"
          label={`${t('common.edit')}, ${treatment.name}`}
          onPress={onEdit}
          style={styles.edit}
        />
      </View>
      {comparisons.map(({method, before, during}) => (
        <View key={method}>
          {comparisons.length > 1 && <Text variant="smallLabel">{t(`methods.${method}`)}</Text>}
          <FigureRow>
            <MeanFigure label={t('treatment.before')} mean={before} />
            <MeanFigure label={t('treatment.during')} mean={during} />
          </FigureRow>
        </View>
      ))}
      <Text variant="caption" color="mutedText">
        {t(comparisons.some((comparison) => comparison.during) ? 'treatment.meanNote' : 'treatment.waitingNote')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row'},
  titles: {flex: 1},
  edit: {marginTop: -SPACING.sm, marginRight: -SPACING.sm},
});
