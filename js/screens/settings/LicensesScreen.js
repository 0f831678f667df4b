import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import licenses from '../../../json/licenses.json';
import {Icon} from '../../components/Icon';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {SCROLL_PROPS} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';

function LicenseCard({name, license, text}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" size={22} />;
  return (
    <ListCard>
      <ListRow
        aria-expanded={isExpanded}
        title={name}
        subtitle={license}
        trailing={chevron}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" style={styles.text}>
          {text}
        </Text>
      )}
    </ListCard>
  );
}

export function LicensesScreen() {
  const {t} = useLocalization();
  return (
    <Screen isList title={t('about.licenses')}>
      <FlatList
        {...SCROLL_PROPS}
        data={licenses}
        keyExtractor={(item) => item.name}
        renderItem={({item}) => <LicenseCard {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: {padding: SPACING.lg},
});
