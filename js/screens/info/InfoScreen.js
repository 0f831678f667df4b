import {Fragment, useState} from 'react';
import {Heading} from '../../components/Heading';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {TextField} from '../../components/TextField';
import {useLocalization} from '../../hooks/useLocalization';
import {FAQ_CATEGORIES, HELP_ANSWER_ID, listFaqItems, searchFaqItems} from '../../i18n/faq';
import {openHelp} from '../../navigation/destinations';

export function InfoScreen({navigation}) {
  const localization = useLocalization();
  const {t} = localization;
  const [query, setQuery] = useState('');
  const matches = searchFaqItems(listFaqItems(localization), query);
  const groups = FAQ_CATEGORIES.map((category) => ({
    category,
    items: matches.filter((item) => item.category === category && item.id !== HELP_ANSWER_ID),
  })).filter((group) => group.items.length > 0);

  return (
    <Screen title={t('info.title')}>
      <ListCard>
        <ListRow
          icon="hand-heart-outline"
          tone="warning"
          title={t('info.helpNow')}
          subtitle={t('info.helpHint')}
          onPress={() => openHelp(navigation)}
        />
      </ListCard>
      <TextField
        label={t('info.search')}
        placeholder={t('info.searchPlaceholder')}
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {groups.map(({category, items}) => (
        <Fragment key={category}>
          <Heading>{t(`info.categories.${category}`)}</Heading>
          <ListCard>
            {items.map((item) => (
              <ListRow
                key={item.id}
                title={item.question}
                onPress={() => navigation.navigate('Answer', {answerId: item.id})}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {matches.length === 0 && (
        <StateMessage icon="magnify" title={t('info.noMatchTitle')} message={t('info.noMatchMessage')} />
      )}
    </Screen>
  );
}
