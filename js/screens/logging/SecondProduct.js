import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Heading} from '../../components/Heading';
import {getProductType} from '../../domain/entries';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';
import {FillPicker} from './FillPicker';
import {SizePicker} from './SizePicker';

/** The pad worn with a tampon, or the reverse. `product` is `{size, fillLevel}`, or null if there is none. */
export function SecondProduct({product, onAdd, onChange}) {
  const {t} = useLocalization();

  if (!product) {
    return <Button variant="text" icon="plus" label={t('logging.addProduct')} onPress={onAdd} style={styles.link} />;
  }
  const productType = getProductType(product.size);
  const title = t(`logging.wornTogether.${productType}`);
  return (
    <>
      <Heading>{title}</Heading>
      <SizePicker value={product.size} onChange={(size) => onChange({...product, size})} />
      <FillPicker
        label={title}
        productType={productType}
        value={product.fillLevel}
        onChange={(fillLevel) => onChange({...product, fillLevel})}
      />
      <Button
        variant="text"
        icon="minus"
        label={t('logging.removeProduct')}
        onPress={() => onChange(null)}
        style={styles.link}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: {marginVertical: -SPACING.sm},
});
