import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../components/ButtonRow';
import {Heading} from '../../components/Heading';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {getAvailableMethod} from '../../domain/methods';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useActions} from '../../hooks/useApp';
import {useBackButton} from '../../hooks/useBackButton';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {CycleLengthField, DEFAULT_LENGTHS, PeriodLengthField} from '../profile/DayCountFields';
import {LastStartField} from '../profile/LastStartField';
import {MethodField} from '../profile/MethodField';
import {ProductTypesField} from '../profile/ProductTypesField';

const STEPS = [
  {name: 'cycleLength', Field: CycleLengthField},
  {name: 'periodLength', Field: PeriodLengthField},
  {name: 'lastStart', Field: LastStartField, isIncomplete: (answers) => answers.lastPeriodStart === undefined},
  {name: 'products', Field: ProductTypesField, isIncomplete: (answers) => answers.productTypes.length === 0},
  {name: 'method', Field: MethodField},
];

export function SetupScreen({navigation, route}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const {completeSetup} = useActions();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState({...DEFAULT_LENGTHS, productTypes: [], method: 'pictogram'});
  const [finishSetup, isSaving] = useTask(() => completeSetup({...answers, ...route.params}));
  const {name, Field, isIncomplete} = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  function goBack() {
    if (stepIndex === 0) {
      navigation.goBack();
    } else {
      setStepIndex(stepIndex - 1);
    }
  }

  useBackButton(goBack);
  useAnnouncement(t(`setup.${name}.question`));
  // On iOS the back swipe would leave Setup and drop the answers.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  const footer = (
    <ButtonRow
      secondary={{label: t('common.back'), onPress: goBack}}
      primary={{
        label: t(isLastStep ? 'setup.finish' : 'setup.next'),
        isDisabled: isIncomplete?.(answers),
        isBusy: isSaving,
        onPress: isLastStep ? finishSetup : () => setStepIndex(stepIndex + 1),
      }}
    />
  );

  return (
    <Screen
      title={t('setup.step', {number: stepIndex + 1, total: STEPS.length})}
      onBack={goBack}
      footer={footer}
      contentKey={name}
    >
      <View style={styles.progress}>
        {STEPS.map((step, index) => (
          <View
            key={step.name}
            style={[styles.segment, {backgroundColor: index <= stepIndex ? colors.primary : colors.border}]}
          />
        ))}
      </View>
      <Heading variant="headline">{t(`setup.${name}.question`)}</Heading>
      <Paragraph>{t(`setup.${name}.hint`)}</Paragraph>
      <View style={styles.field}>
        <Field
          profile={{...answers, method: getAvailableMethod(answers)}}
          onChange={(changes) => setAnswers({...answers, ...changes})}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', gap: 6, marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs},
  segment: {flex: 1, height: 6, borderRadius: 3},
  field: {gap: SPACING.md, marginTop: SPACING.md},
});
