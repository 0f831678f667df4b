import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {VolumeFigure} from '../../components/VolumeFigure';
import {estimateTotalHundredths} from '../../domain/estimates';
import {getMethodForDate} from '../../domain/methods';
import {useActions, useAppState} from '../../hooks/useApp';
import {useIsLargeText} from '../../hooks/useDisplay';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useLocalization} from '../../hooks/useLocalization';
import {FORM_ROUTE_BY_METHOD, openHelp} from '../../navigation/destinations';
import {SPACING} from '../../theme/tokens';

/**
 * The frame that both logging forms share: the help link, the estimate and Save.
 * `buildEntries` returns the entries that the form holds, once it `isComplete`.
 */
export function EntryForm({title, method, date, editedEntry, isComplete, buildEntries, children}) {
  const {t, formatVolume} = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {addEntries, updateEntry} = useActions();
  const dateMethod = useAppState((state) => getMethodForDate(state.periods, date, state.profile));
  const totalHundredths = isComplete ? estimateTotalHundredths(buildEntries()) : null;
  const {submitForm, isSaving} = useFormSubmit(
    () => (editedEntry ? updateEntry(editedEntry, buildEntries()[0]) : addEntries(buildEntries())),
    t('logging.saved', {details: formatVolume(totalHundredths)}),
  );
  const needsOtherForm = !editedEntry && dateMethod !== method;

  const helpLink = <Button variant="text" label={t('logging.help')} onPress={() => openHelp(navigation)} />;
  const footer = (
    <View style={styles.footer}>
      <View style={styles.estimate}>
        <VolumeFigure label={t('logging.estimate')} totalHundredths={totalHundredths} />
      </View>
      <Button
        label={t('common.save')}
        isDisabled={!isComplete || needsOtherForm}
        isBusy={isSaving}
        onPress={submitForm}
        style={styles.save}
      />
    </View>
  );

  return (
    <Screen
      isFooterRaised
      title={editedEntry ? t('logging.editTitle') : title}
      headerAction={!isLargeText && helpLink}
      footer={footer}
    >
      {isLargeText && helpLink}
      {children}
      {needsOtherForm && (
        <Banner
          message={t('logging.otherMethod', {method: t(`methods.${dateMethod}`)})}
          linkLabel={t('logging.switchForm')}
          onPress={() => navigation.replace(FORM_ROUTE_BY_METHOD[dateMethod], {date})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
  estimate: {minWidth: '38%', paddingHorizontal: SPACING.sm},
  save: {flexGrow: 1},
});
