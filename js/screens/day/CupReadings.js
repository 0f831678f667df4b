import {Button} from '../../components/Button';
import {Heading} from '../../components/Heading';
import {IconButton} from '../../components/IconButton';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Paragraph} from '../../components/Paragraph';
import {TextField} from '../../components/TextField';
import {useLocalization} from '../../hooks/useLocalization';

/** The `readings` of a day in fluid mL, and the field for the next one. */
export function CupReadings({readings, typedText, errorMessage, onChangeText, onAdd, onRemove}) {
  const {t} = useLocalization();
  return (
    <>
      <Heading>{t('day.cupTitle')}</Heading>
      <Paragraph variant="smallBody">{t('day.cupHint')}</Paragraph>
      {readings.length > 0 && (
        <ListCard>
          {readings.map((fluidMl, index) => (
            <ListRow
              key={index}
              icon="cup-water"
              title={t('day.cupSummary', {readings: fluidMl})}
              trailing={
                <IconButton
                  icon="close"
                  color="mutedText"
                  label={t('day.removeReading', {fluidMl})}
                  onPress={() => onRemove(index)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <TextField
        label={t('day.cupField')}
        inputMode="decimal"
        value={typedText}
        errorMessage={errorMessage}
        onChangeText={onChangeText}
      />
      <Button
        variant="tonal"
        icon="plus"
        label={t('day.addReading')}
        isDisabled={typedText.trim() === ''}
        onPress={onAdd}
      />
    </>
  );
}
