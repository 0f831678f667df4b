import {StyleSheet} from 'react-native';
import {Article} from '../../components/Article';
import {Card} from '../../components/Card';
import {Heading} from '../../components/Heading';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useLocalization} from '../../hooks/useLocalization';
import {listFaqItems} from '../../i18n/faq';
import {SPACING} from '../../theme/tokens';

export function AnswerScreen({route}) {
  const localization = useLocalization();
  const {t} = localization;
  const {question, answer, sources} = listFaqItems(localization).find((item) => item.id === route.params.answerId);

  return (
    <Screen title={t('info.title')}>
      <Heading variant="headline">{question}</Heading>
      <Card style={styles.answer}>
        <Article text={answer} />
      </Card>
      {sources.length > 0 && (
        <Card title={t('info.sources', {count: sources.length})}>
          {sources.map((source) => (
            <Text key={source} variant="smallBody" color="mutedText">
              {source}
            </Text>
          ))}
        </Card>
      )}
      <Paragraph variant="caption">{t('info.disclaimer')}</Paragraph>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: {marginTop: SPACING.sm},
});
