import {countDaysBetween} from './dates';
import {findLatestPeriod, getPeriodDayNumber} from './periods';

const LONG_PERIOD_DAYS = 14;
const MAX_STILL_BLEEDING_DAYS = 14;
const DEFAULT_PERIOD_LENGTH_DAYS = 7;

function findAutoClosePrompt(period, today) {
  if (period.state === 'open' || period.isEnded) {
    return null;
  }
  return {type: 'auto_close', canContinue: countDaysBetween(period.lastBleedingDate, today) <= MAX_STILL_BLEEDING_DAYS};
}

function findLongPeriodPrompt(period, today) {
  const dayCount = getPeriodDayNumber(period, today);
  return period.state === 'open' && dayCount > LONG_PERIOD_DAYS ? {type: 'long_period', dayCount} : null;
}

function findSetupStartPrompt(periods, period, {lastPeriodStart, periodLengthDays}) {
  if (lastPeriodStart === null || period.startDate <= lastPeriodStart) {
    return null;
  }
  const hasFirstEntry = periods.find((candidate) => candidate.method !== null) === period;
  const isFirstSinceStart = periods.find((candidate) => candidate.lastBleedingDate >= lastPeriodStart) === period;
  if (!hasFirstEntry || !isFirstSinceStart) {
    return null;
  }
  const firstEntryDate = period.days.find((day) => day.entries.length > 0).date;
  if (countDaysBetween(lastPeriodStart, firstEntryDate) > (periodLengthDays ?? DEFAULT_PERIOD_LENGTH_DAYS)) {
    return null;
  }
  return {type: 'setup_start', startDate: lastPeriodStart};
}

/** Lists the unanswered prompts about the latest period, each as `{type, period, ...details}`. */
export function listPrompts(periods, profile, today) {
  const period = findLatestPeriod(periods, today);
  if (!period) {
    return [];
  }
  const dismissedTypes = period.days.flatMap((day) => day.record.dismissedPrompts ?? []);
  const prompts = [
    findAutoClosePrompt(period, today),
    findLongPeriodPrompt(period, today),
    findSetupStartPrompt(periods, period, profile),
  ];
  return prompts
    .filter((prompt) => prompt && !dismissedTypes.includes(prompt.type))
    .map((prompt) => ({...prompt, period}));
}
