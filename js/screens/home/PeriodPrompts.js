import {useState} from 'react';
import {DAYS_PER_WEEK} from '../../domain/calendar';
import {countDaysBetween} from '../../domain/dates';
import {listPrompts} from '../../domain/prompts';
import {useActions} from '../../hooks/useApp';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {EndPeriodDialog} from '../period/EndPeriodDialog';
import {PromptCard} from './PromptCard';

function AutoClosePrompt({prompt: {period, canContinue}, today, onChooseEnd, onDismiss}) {
  const {t, formatDate} = useLocalization();
  const {endPeriod, continuePeriod} = useActions();
  const isWithinWeek = countDaysBetween(period.endDate, today) < DAYS_PER_WEEK;
  const day = formatDate(period.endDate, isWithinWeek ? 'weekday' : 'short');
  const answers = [
    {label: t('prompts.endedOn', {day}), onPress: () => endPeriod(period.id, period.endDate)},
    {label: t('prompts.endedLater'), onPress: onChooseEnd},
    canContinue && {label: t('prompts.stillBleeding'), onPress: () => continuePeriod(period.id)},
  ];
  const message = t('prompts.autoCloseMessage', {date: formatDate(period.endDate, 'weekdayLong')});
  return (
    <PromptCard
      title={t(period.isIntermenstrual ? 'prompts.bleedingStoppedTitle' : 'prompts.autoCloseTitle')}
      message={message}
      answers={answers.filter(Boolean)}
      onDismiss={onDismiss}
    />
  );
}

function LongPeriodPrompt({prompt: {dayCount}, onChooseEnd, onDismiss}) {
  const {t} = useLocalization();
  const answers = [
    {label: t('prompts.stillBleeding'), onPress: onDismiss},
    {label: t('prompts.hasEnded'), onPress: onChooseEnd},
  ];
  return (
    <PromptCard
      title={t('prompts.longTitle')}
      message={t('prompts.longMessage', {dayCount})}
      answers={answers}
      onDismiss={onDismiss}
    />
  );
}

function SetupStartPrompt({prompt: {period, startDate}, onDismiss}) {
  const {t, formatDate} = useLocalization();
  const {backdatePeriodStart} = useActions();
  const answers = [
    {label: t('prompts.beganThen'), onPress: () => backdatePeriodStart(period.id, startDate)},
    {label: t('prompts.beganLater'), onPress: onDismiss},
  ];
  const title = t('prompts.setupStartTitle', {date: formatDate(startDate, 'weekdayLong')});
  return <PromptCard title={title} message={t('prompts.setupStartMessage')} answers={answers} onDismiss={onDismiss} />;
}

const PROMPT_COMPONENTS = {auto_close: AutoClosePrompt, long_period: LongPeriodPrompt, setup_start: SetupStartPrompt};

export function PeriodPrompts() {
  const {dismissPrompt} = useActions();
  const {periods, profile, today} = useDiary();
  const [endingPeriod, setEndingPeriod] = useState(null);

  function renderPrompt(prompt) {
    const Prompt = PROMPT_COMPONENTS[prompt.type];
    return (
      <Prompt
        key={prompt.type}
        prompt={prompt}
        today={today}
        onChooseEnd={() => setEndingPeriod(prompt.period)}
        onDismiss={() => dismissPrompt(prompt.period.id, prompt.type)}
      />
    );
  }

  return (
    <>
      {listPrompts(periods, profile, today).map(renderPrompt)}
      {endingPeriod && <EndPeriodDialog period={endingPeriod} onDismiss={() => setEndingPeriod(null)} />}
    </>
  );
}
