import {buildDiary, buildPad, getDate} from '../../../test/store/diaries';
import {createTimestamp} from '../dates';
import {planReminderDates} from '../reminderPlan';

const SETTINGS = {isReminderEnabled: true, isExpectedStartReminderEnabled: false, reminderTime: '20:00'};

/** Plans the reminders for a diary with one entry on day 1. */
function planRemindersAt(todayNumber, time, settings) {
  const diary = buildDiary(todayNumber, {entries: [buildPad(1)]});
  return planReminderDates({...diary, settings: {...SETTINGS, ...settings}}, createTimestamp(diary.today, time));
}

describe('planReminderDates', () => {
  it('should plan the days that the period would stay open', () => {
    expect(planRemindersAt(3, '12:00')).toEqual([getDate(3), getDate(4)]);
  });

  it('should skip today once the time has passed', () => {
    expect(planRemindersAt(3, '20:01')).toEqual([getDate(4)]);
  });

  it('should plan nothing after auto-close', () => {
    expect(planRemindersAt(5, '12:00')).toEqual([]);
  });

  it('should plan nothing while reminders are off', () => {
    expect(planRemindersAt(1, '12:00', {isReminderEnabled: false})).toEqual([]);
  });

  it('should plan the expected start between periods', () => {
    expect(planRemindersAt(10, '12:00', {isExpectedStartReminderEnabled: true})).toEqual([getDate(29)]);
  });

  it('should not plan an expected start that has passed', () => {
    expect(planRemindersAt(30, '12:00', {isExpectedStartReminderEnabled: true})).toEqual([]);
  });
});
