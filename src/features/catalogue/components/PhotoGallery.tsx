import {useState} from 'react';
import type {Product} from '@domain/catalogue/records';
import {Inline, Photo, Stack, Touchable} from '@shared/components';
import {radius} from '@shared/constants';
import {themedStyles} from '@shared/theme/theme';
import {useCatalogueText} from '../locales';

export function PhotoGallery({product: {name, photos}}: {product: Product}) {
  const t = useCatalogueText();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string>();
  const currentId = selectedId && photos.includes(selectedId) ? selectedId : photos[0];
  return (
    <Stack gap="sm">
      <Photo
        fileId={currentId}
        label={name}
        quality="full"
        resizeMode="contain"
        style={styles.large}
      />
      {photos.length > 1 && (
        <Inline wrap role="radiogroup" aria-label={t('fields.photos')}>
          {photos.map((fileId, index) => (
            <Touchable
              key={fileId}
              role="radio"
              aria-checked={fileId === currentId}
              aria-label={t('photos.numbered', {number: index + 1})}
              onPress={() => setSelectedId(fileId)}>
              <Photo
                fileId={fileId}
                style={[styles.small, fileId === currentId && styles.current]}
              />
            </Touchable>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  large: {width: '100%', height: 280, borderRadius: radius.group},
  small: {width: 56, height: 56, borderRadius: radius.tile},
  current: {borderWidth: 2, borderColor: palette.primary},
}));
