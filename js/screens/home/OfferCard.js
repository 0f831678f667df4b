import {useNavigation} from '@react-navigation/native';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {selectOpenPeriod} from '../../store/selectors';
import {PromptCard} from './PromptCard';

function ReminderOffer() {
  const {t, formatTime} = useLocalization();
  const {updateReminderSettings} = useActions();
  const reminderTime = useAppState((state) => state.settings.reminderTime);
  const declineOffer = () => updateReminderSettings({isReminderOfferAnswered: true});
  const answers = [
    {label: t('offers.remindMe'), onPress: () => updateReminderSettings({isReminderEnabled: true})},
    {label: t('offers.decline'), onPress: declineOffer},
  ];
  const message = t('offers.reminderMessage', {time: formatTime(reminderTime)});
  return <PromptCard title={t('offers.reminderTitle')} message={message} answers={answers} onDismiss={declineOffer} />;
}

function BackupOffer() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {updateSettings} = useActions();
  const closeOffer = () => updateSettings({isBackupOfferAnswered: true});

  function acceptOffer() {
    navigation.navigate('Backup');
    return closeOffer();
  }

  const answers = [
    {label: t('offers.makeBackup'), onPress: acceptOffer},
    {label: t('offers.decline'), onPress: closeOffer},
  ];
  return (
    <PromptCard
      title={t('offers.backupTitle')}
      message={t('offers.backupMessage')}
      answers={answers}
      onDismiss={closeOffer}
    />
  );
}

/** Offers reminders once, when the first period opens, and a backup once, after it closes. */
export function OfferCard() {
  const {isReminderOfferAnswered, isBackupOfferAnswered} = useAppState((state) => state.settings);
  const hasOpenPeriod = useAppState((state) => selectOpenPeriod(state) !== undefined);
  const hasClosedPeriod = useAppState((state) => state.periods.some((period) => period.state === 'closed'));

  if (hasOpenPeriod && !isReminderOfferAnswered) {
    return <ReminderOffer />;
  }
  return hasClosedPeriod && !isBackupOfferAnswered ? <BackupOffer /> : null;
}
