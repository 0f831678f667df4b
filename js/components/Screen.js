import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useLocalization} from '../hooks/useLocalization';
import {HeaderBar} from './HeaderBar';
import {IconButton} from './IconButton';
import {Page} from './Page';

/** A Page in the navigator. With a `title` it has the standard header with a back button. */
export function Screen({title, headerAction, onBack, header, ...pageProps}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const backButton = <IconButton icon="arrow-left" label={t('common.goBack')} onPress={onBack ?? navigation.goBack} />;

  return (
    <Page
      header={title ? <HeaderBar leading={backButton} title={title} trailing={headerAction} /> : header}
      hasNoticeBar={isFocused}
      {...pageProps}
    />
  );
}
