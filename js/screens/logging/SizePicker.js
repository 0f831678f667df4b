import {ChoiceGroup} from '../../components/ChoiceGroup';
import {getProductType} from '../../domain/entries';
import {SIZES_BY_PRODUCT_TYPE} from '../../domain/vocabulary';
import {useLocalization} from '../../hooks/useLocalization';

/** Offers the sizes of the product type that `value` belongs to. */
export function SizePicker({value, onChange}) {
  const {t} = useLocalization();
  const productType = getProductType(value);
  const options = SIZES_BY_PRODUCT_TYPE[productType].map((size) => ({value: size, label: t(`sizes.${size}`)}));
  return <ChoiceGroup label={t(`logging.sizeOf.${productType}`)} options={options} value={value} onChange={onChange} />;
}
