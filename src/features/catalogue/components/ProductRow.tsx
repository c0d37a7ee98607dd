import {StyleSheet} from 'react-native';
import {useLanguage} from '@core/i18n/defineTexts';
import {priceLabel} from '@domain/catalogue/priceList';
import type {Product} from '@domain/catalogue/records';
import {Icon, Photo, RecordRow, Text, Touchable} from '@shared/components';
import {radius} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {useCatalogueText} from '../locales';

interface Props {
  product: Product;
  /** Set only while products are being chosen. */
  isChosen?: boolean;
  onPress(): void;
}

export function ProductRow({product, isChosen, onPress}: Props) {
  const t = useCatalogueText();
  const format = useFormat();
  const language = useLanguage();
  const {name, skus, photos, category} = product;
  const row = {
    leading: <Photo fileId={photos[0]} icon="tag" style={styles.photo} />,
    title: name,
    subtitle: skus.length > 1 ? t('variantCount', {count: skus.length}) : category || skus[0],
  };
  return isChosen === undefined ? (
    <RecordRow
      {...row}
      trailing={<Text variant="strong">{priceLabel(product, format, language)}</Text>}
      onPress={onPress}
    />
  ) : (
    <Touchable role="checkbox" aria-checked={isChosen} onPress={onPress}>
      <RecordRow
        {...row}
        isSelected={isChosen}
        trailing={
          <Icon
            name={isChosen ? 'check-square' : 'square'}
            color={isChosen ? 'primary' : 'secondary'}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({photo: {width: 52, height: 52, borderRadius: radius.tile}});
