import {BackupScreen} from '../screens/backup/BackupScreen';
import {RecoveryCodeScreen} from '../screens/backup/RecoveryCodeScreen';
import {RestoreScreen} from '../screens/backup/RestoreScreen';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {DayDetailsScreen} from '../screens/day/DayDetailsScreen';
import {FeedbackScreen} from '../screens/feedback/FeedbackScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {AnswerScreen} from '../screens/info/AnswerScreen';
import {InfoScreen} from '../screens/info/InfoScreen';
import {PinSettingScreen} from '../screens/lock/PinSettingScreen';
import {LogChangeScreen} from '../screens/logging/LogChangeScreen';
import {RateDayScreen} from '../screens/logging/RateDayScreen';
import {SetupScreen} from '../screens/onboarding/SetupScreen';
import {StatementScreen} from '../screens/onboarding/StatementScreen';
import {WelcomeScreen} from '../screens/onboarding/WelcomeScreen';
import {PeriodScreen} from '../screens/period/PeriodScreen';
import {MethodScreen} from '../screens/profile/MethodScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {StartupFailureScreen} from '../screens/recovery/StartupFailureScreen';
import {NewReportScreen} from '../screens/reports/NewReportScreen';
import {ReportPreviewScreen} from '../screens/reports/ReportPreviewScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {LicensesScreen} from '../screens/settings/LicensesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TreatmentScreen} from '../screens/trends/TreatmentScreen';
import {TrendsScreen} from '../screens/trends/TrendsScreen';

/** The routes of each state of the app. The first of each is its initial route. */
export const ROUTES_BY_MODE = {
  onboarding: {Welcome: WelcomeScreen, Statement: StatementScreen, Setup: SetupScreen, Restore: RestoreScreen},
  failed: {StartupFailure: StartupFailureScreen, Restore: RestoreScreen},
  diary: {
    Home: HomeScreen,
    LogChange: LogChangeScreen,
    RateDay: RateDayScreen,
    DayDetails: DayDetailsScreen,
    Calendar: CalendarScreen,
    Period: PeriodScreen,
    Trends: TrendsScreen,
    Treatment: TreatmentScreen,
    Reports: ReportsScreen,
    NewReport: NewReportScreen,
    ReportPreview: ReportPreviewScreen,
    Info: InfoScreen,
    Answer: AnswerScreen,
    Settings: SettingsScreen,
    Method: MethodScreen,
    Profile: ProfileScreen,
    PinSetting: PinSettingScreen,
    Backup: BackupScreen,
    RecoveryCode: RecoveryCodeScreen,
    Restore: RestoreScreen,
    Feedback: FeedbackScreen,
    About: AboutScreen,
    Statement: StatementScreen,
    Licenses: LicensesScreen,
  },
};
