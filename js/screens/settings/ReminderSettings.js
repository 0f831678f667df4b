import {Banner} from '../../components/Banner';
import {PickerRow} from '../../components/PickerRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useActions, useAppState, useServices} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {SettingsGroup} from './SettingsGroup';

export function ReminderSettings() {
  const {t, formatTime} = useLocalization();
  const [openSystemSettings] = useTask(useServices().notifications.openSystemSettings);
  const [updateSettings] = useTask(useActions().updateReminderSettings);
  const {isReminderEnabled, isExpectedStartReminderEnabled, reminderTime} = useAppState((state) => state.settings);
  const isCycleKnown = useAppState((state) => state.profile.cycleLengthDays !== null);
  const isDenied = useAppState((state) => state.permissionStatus === 'denied');

  return (
    <>
      {/* Android reports "denied" before the first request, which turning a reminder on makes. */}
      {isDenied && (isReminderEnabled || isExpectedStartReminderEnabled) && (
        <Banner
          icon="bell-off-outline"
          message={t('settings.permissionDenied')}
          linkLabel={t('settings.openSystemSettings')}
          onPress={openSystemSettings}
        />
      )}
      <SettingsGroup title={t('settings.reminders')}>
        <SwitchRow
          icon="bell-outline"
          title={t('settings.dailyReminder')}
          subtitle={t('settings.dailyReminderHint')}
          isOn={isReminderEnabled}
          onChange={(isOn) => updateSettings({isReminderEnabled: isOn})}
        />
        <SwitchRow
          icon="calendar-clock-outline"
          title={t('settings.expectedStart')}
          subtitle={t(isCycleKnown ? 'settings.expectedStartHint' : 'settings.expectedStartUnknown')}
          isOn={isExpectedStartReminderEnabled}
          onChange={(isOn) => updateSettings({isExpectedStartReminderEnabled: isOn})}
        />
        <PickerRow
          mode="time"
          title={t('common.time')}
          value={reminderTime}
          valueLabel={formatTime(reminderTime)}
          onChange={(time) => updateSettings({reminderTime: time})}
        />
      </SettingsGroup>
    </>
  );
}
