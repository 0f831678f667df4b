import {Dialog} from '../../components/Dialog';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {describeDocument} from '../../i18n/storageDescriptions';

/** Names each document that was found damaged. The rest of the diary stays usable. */
export function DamageDialog() {
  const localization = useLocalization();
  const {t} = localization;
  const [acknowledgeDamage] = useTask(useActions().acknowledgeDamage);
  const damage = useAppState((state) => state.damage);

  if (damage.length === 0) {
    return null;
  }
  return (
    <Dialog
      title={t('damage.title')}
      message={t('damage.message')}
      actions={[{label: t('damage.continue'), onPress: acknowledgeDamage}]}
    >
      <ListCard>
        {damage.map(({name, isRecovered}, index) => (
          <ListRow
            key={index}
            icon="file-alert-outline"
            tone="warning"
            title={describeDocument(name, localization)}
            subtitle={t(isRecovered ? 'damage.recovered' : 'damage.unreadable')}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}
