import {ChoiceGroup} from '../../components/ChoiceGroup';
import {Heading} from '../../components/Heading';
import {PickerRow} from '../../components/PickerRow';
import {getLocalTime} from '../../domain/dates';
import {
  buildChangeEntries,
  getDefaultSize,
  getInitialSize,
  getProductType,
  resolveChangedAt,
} from '../../domain/entries';
import {PRODUCT_TYPES} from '../../domain/vocabulary';
import {useDiary} from '../../hooks/useDiary';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';
import {getNow} from '../../store/clock';
import {EntryDetailsCard} from './EntryDetailsCard';
import {EntryForm} from './EntryForm';
import {FillPicker} from './FillPicker';
import {OtherProductsWarning} from './OtherProductsWarning';
import {SecondProduct} from './SecondProduct';
import {SizePicker} from './SizePicker';

function getInitialValues({entry, date = null}, {days, profile}) {
  if (entry) {
    const {size, fillLevel, clots, flooding} = entry;
    return {
      product: {size, fillLevel},
      secondProduct: null,
      clots,
      flooding,
      date: entry.date,
      time: getLocalTime(entry.changedAt),
    };
  }
  const product = {size: getInitialSize(days, profile), fillLevel: null};
  return {product, secondProduct: null, clots: false, flooding: false, date, time: null};
}

export function LogChangeScreen({route: {params = {}}}) {
  const {t, formatTime} = useLocalization();
  const diary = useDiary();
  const {values, updateValues} = useFormValues(() => getInitialValues(params, diary));
  const {product, secondProduct, clots, flooding} = values;
  const products = secondProduct ? [product, secondProduct] : [product];
  const productType = getProductType(product.size);
  const otherType = PRODUCT_TYPES.find((type) => type !== productType);
  const date = values.date ?? diary.today;

  // The clock is read again on saving, so that "now" is the moment of the save.
  const getChangedAt = () => resolveChangedAt(values, params.entry, getNow());
  const time = getLocalTime(getChangedAt());

  function selectProductType(selectedType) {
    if (selectedType === productType) {
      return;
    }
    if (secondProduct) {
      updateValues({product: secondProduct, secondProduct: product});
    } else {
      updateValues({product: {...product, size: getDefaultSize(diary.days, selectedType)}});
    }
  }

  return (
    <EntryForm
      title={t('logging.titles.pictogram')}
      method="pictogram"
      date={date}
      editedEntry={params.entry}
      isComplete={products.every(({fillLevel}) => fillLevel !== null)}
      buildEntries={() => buildChangeEntries({products, changedAt: getChangedAt(), clots, flooding})}
    >
      <OtherProductsWarning />
      <Heading>{t('logging.productQuestion')}</Heading>
      <ChoiceGroup
        label={t('logging.productQuestion')}
        options={PRODUCT_TYPES.map((type) => ({value: type, label: t(`productTypes.${type}`)}))}
        value={productType}
        onChange={selectProductType}
      />
      <SizePicker value={product.size} onChange={(size) => updateValues({product: {...product, size}})} />
      <Heading>{t('logging.fillQuestion')}</Heading>
      <FillPicker
        label={t('logging.fillQuestion')}
        productType={productType}
        value={product.fillLevel}
        onChange={(fillLevel) => updateValues({product: {...product, fillLevel}})}
      />
      {!params.entry && (
        <SecondProduct
          product={secondProduct}
          onAdd={() => updateValues({secondProduct: {size: getDefaultSize(diary.days, otherType), fillLevel: null}})}
          onChange={(changedProduct) => updateValues({secondProduct: changedProduct})}
        />
      )}
      <EntryDetailsCard clots={clots} flooding={flooding} date={date} onChange={updateValues}>
        <PickerRow
          mode="time"
          title={t('common.time')}
          value={time}
          valueLabel={formatTime(time)}
          onChange={(pickedTime) => updateValues({date, time: pickedTime})}
        />
      </EntryDetailsCard>
    </EntryForm>
  );
}
