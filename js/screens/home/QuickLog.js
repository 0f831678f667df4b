import {StyleSheet, View} from 'react-native';
import {IntensityDrops} from '../../components/IntensityDrops';
import {Pictogram} from '../../components/Pictogram';
import {TitleRow} from '../../components/TitleRow';
import {getLocalTime} from '../../domain/dates';
import {findRating} from '../../domain/edits/entryEdits';
import {findLastChange} from '../../domain/entries';
import {FILL_LEVELS, INTENSITIES} from '../../domain/vocabulary';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {selectTodayMethod} from '../../store/selectors';
import {SPACING} from '../../theme/tokens';
import {QuickLogTile} from './QuickLogTile';
import {useQuickLog} from './useQuickLog';

function QuickLogPanel({title, caption, children}) {
  return (
    <View style={styles.panel}>
      <TitleRow variant="label" title={title} caption={caption} style={styles.header} />
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

function ChangeQuickLog() {
  const {t, formatDate, formatTime} = useLocalization();
  const {logChange} = useQuickLog();
  const today = useAppState((state) => state.today);
  const lastChange = useAppState((state) => findLastChange(state.days));

  if (!lastChange) {
    return null;
  }
  const {size, productType, date, changedAt} = lastChange;
  const product = t(`products.${size}`);
  const time = date === today ? formatTime(getLocalTime(changedAt)) : formatDate(date, 'short');
  return (
    <QuickLogPanel title={t('quickLog.productTitle', {product})} caption={t('quickLog.lastChange', {time})}>
      {FILL_LEVELS.map((fillLevel) => (
        <QuickLogTile
          key={fillLevel}
          label={t(`fillLevels.${fillLevel}`)}
          hint={t('quickLog.changeHint', {product})}
          onPress={() => logChange(size, fillLevel)}
        >
          <Pictogram productType={productType} fillLevel={fillLevel} height={44} />
        </QuickLogTile>
      ))}
    </QuickLogPanel>
  );
}

function RatingQuickLog() {
  const {t} = useLocalization();
  const {logRating} = useQuickLog();
  const rating = useAppState((state) => findRating(state.days, state.today));
  const caption = rating ? t('quickLog.rated', {rating: t(`intensities.${rating.intensity}`)}) : t('quickLog.notRated');

  return (
    <QuickLogPanel title={t('quickLog.ratingTitle')} caption={caption}>
      {INTENSITIES.map((intensity) => (
        <QuickLogTile
          key={intensity}
          label={t(`intensities.${intensity}`)}
          hint={t('quickLog.ratingHint')}
          isCurrent={rating?.intensity === intensity}
          onPress={() => logRating(intensity)}
        >
          <View style={styles.drops}>
            <IntensityDrops intensity={intensity} height={14} />
          </View>
        </QuickLogTile>
      ))}
    </QuickLogPanel>
  );
}

export function QuickLog() {
  return useAppState(selectTodayMethod) === 'pictogram' ? <ChangeQuickLog /> : <RatingQuickLog />;
}

const styles = StyleSheet.create({
  panel: {gap: 10, marginBottom: 2},
  header: {paddingHorizontal: SPACING.xs},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  drops: {paddingVertical: SPACING.sm},
});
