import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {OptionTile} from '../../components/OptionTile';
import {Pictogram} from '../../components/Pictogram';
import {toggleValue} from '../../domain/collections';
import {PROFILE_PRODUCT_TYPES} from '../../domain/vocabulary';
import {useLocalization} from '../../hooks/useLocalization';

function ProductPicture({productType}) {
  return (
    <View style={styles.picture}>
      {productType === 'other' ? (
        <Icon name="dots-horizontal-circle-outline" color="mutedText" size={32} />
      ) : (
        <Pictogram productType={productType} height={60} />
      )}
    </View>
  );
}

export function ProductTypesField({profile: {productTypes}, onChange}) {
  const {t} = useLocalization();
  return PROFILE_PRODUCT_TYPES.map((productType) => (
    <OptionTile
      key={productType}
      role="checkbox"
      picture={<ProductPicture productType={productType} />}
      title={t(`setup.productTitles.${productType}`)}
      description={t(`setup.productDescriptions.${productType}`)}
      isSelected={productTypes.includes(productType)}
      onPress={() => onChange({productTypes: toggleValue(productTypes, productType, PROFILE_PRODUCT_TYPES)})}
    />
  ));
}

const styles = StyleSheet.create({
  picture: {width: 40, height: 60, alignItems: 'center', justifyContent: 'center'},
});
