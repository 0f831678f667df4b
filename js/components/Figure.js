import {StyleSheet, View} from 'react-native';
import {NO_VALUE} from '../i18n/localization';
import {Text} from './Text';

/** A large number with its label and unit. A screen reader speaks `spokenValue` if it is given. */
export function Figure({label, value, unit, spokenValue, color = 'text', labelColor = 'mutedText'}) {
  const shownUnit = value === NO_VALUE ? null : unit;
  const valueWithUnit = [value, shownUnit].filter(Boolean).join(' ');
  const accessibleName = [label, spokenValue ?? valueWithUnit].filter(Boolean).join(': ');
  return (
    <View accessible role="group" aria-label={accessibleName} style={styles.figure}>
      {label ? (
        <Text variant="caption" color={labelColor}>
          {label}
        </Text>
      ) : null}
      <Text variant="headline" color={color}>
        {shownUnit ? `${value} ` : value}
        {shownUnit ? (
          <Text variant="smallLabel" color={color}>
            {shownUnit}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {maxWidth: '100%'},
});
