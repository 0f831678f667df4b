import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Heading} from '../../components/Heading';
import {IntensityDrops} from '../../components/IntensityDrops';
import {OptionTile} from '../../components/OptionTile';
import {Paragraph} from '../../components/Paragraph';
import {findRating} from '../../domain/edits/entryEdits';
import {INTENSITIES} from '../../domain/vocabulary';
import {useDiary} from '../../hooks/useDiary';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';
import {EntryDetailsCard} from './EntryDetailsCard';
import {EntryForm} from './EntryForm';

const EMPTY_RATING = {intensity: null, clots: false, flooding: false};

export function RateDayScreen({route: {params = {}}}) {
  const {t, formatDate} = useLocalization();
  const diary = useDiary();
  // The days as they were when the form opened, so that saving does not turn it into a replacement.
  const [days] = useState(diary.days);
  const {values, updateValues} = useFormValues({date: params.entry?.date ?? params.date ?? diary.today});
  const storedRating = params.entry ?? findRating(days, values.date);
  // A field that the user has not touched follows the rating of the chosen date.
  const {date, intensity, clots, flooding} = {...EMPTY_RATING, ...storedRating, ...values};
  const isToday = date === diary.today;
  const question = isToday
    ? t('logging.ratingQuestion')
    : t('logging.pastRatingQuestion', {date: formatDate(date, 'weekdayLong')});

  return (
    <EntryForm
      title={t(isToday ? 'logging.titles.diary' : 'logging.rateDayTitle')}
      method="diary"
      date={date}
      editedEntry={params.entry}
      isComplete={intensity !== null}
      buildEntries={() => [{method: 'diary', date, intensity, clots, flooding}]}
    >
      <Heading variant="headline">{question}</Heading>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {INTENSITIES.map((level) => (
          <OptionTile
            key={level}
            picture={<IntensityDrops intensity={level} />}
            title={t(`intensities.${level}`)}
            description={t(`logging.intensityDescriptions.${level}`)}
            isSelected={level === intensity}
            onPress={() => updateValues({intensity: level})}
          />
        ))}
      </View>
      <EntryDetailsCard clots={clots} flooding={flooding} date={date} onChange={updateValues} />
      {storedRating && !params.entry && (
        <Paragraph variant="smallBody">
          {t('logging.replacesRating', {rating: t(`intensities.${storedRating.intensity}`)})}
        </Paragraph>
      )}
    </EntryForm>
  );
}

const styles = StyleSheet.create({
  options: {gap: SPACING.md, marginTop: SPACING.sm},
});
