import {createLocalization} from '../i18n/localization';
import {getToday} from './clock';

export const DEFAULT_SETTINGS = {
  isReminderEnabled: false,
  reminderTime: '20:00',
  isExpectedStartReminderEnabled: false,
  language: 'system',
  isReminderOfferAnswered: false,
  isBackupOfferAnswered: false,
  lastBackupAt: null,
};

export function createInitialState(device) {
  return {
    /** @type {'starting' | 'ready' | 'failed'} */
    status: 'starting',
    startupError: null,
    notice: null,
    damage: [],
    today: getToday(),
    settings: DEFAULT_SETTINGS,
    localization: createLocalization(DEFAULT_SETTINGS.language, device),

    profile: null,
    days: [],
    periods: [],
    /** The stored months that are not in `days` yet, oldest first. */
    unloadedMonths: [],
    /** Until this is true, `days` holds only recent months, and `treatments` and `reports` are empty. */
    isHistoryLoaded: false,
    historyLoadId: null,
    historyError: null,
    lostMonths: [],
    treatments: [],
    reports: [],
    draftReport: null,
    /** Null until loaded. */
    feedbackDrafts: null,

    joinQuestion: null,
    hasShownProductWarning: false,
    permissionStatus: null,
    isReminderPressPending: false,

    isPinSet: false,
    isLocked: false,
    pinFailures: {count: 0, lastFailureMs: 0},
    /** Null while the app is in the foreground. */
    backgroundedAtMs: null,
  };
}
