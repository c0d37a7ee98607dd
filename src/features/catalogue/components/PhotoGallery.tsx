import {useState} from 'react';
import type {Product} from '@domain/catalogue/records';
import {Inline, Photo, Stack, Touchable} from '@shared/components';
import {radius} from '@shared/constants';
import {themedStyles} from '@shared/theme/theme';
import {useCatalogueText} from '../locales';

export function PhotoGallery({product: {name, photos}}: {product: Product}) {
  const t = useCatalogueText();
  const styles = useStyles();
  const [picked, setPicked] = useState<string>();
  const shown = picked && photos.includes(picked) ? picked : photos[0];
  return (
    <Stack gap="sm">
      <Photo fileId={shown} label={name} quality="full" style={styles.large} />
      {photos.length > 1 && (
        <Inline wrap role="radiogroup" aria-label={t('fields.photos')}>
          {photos.map((fileId, index) => (
            <Touchable
              key={fileId}
              role="radio"
              aria-checked={fileId === shown}
              aria-label={t('photos.numbered', {number: index + 1})}
              onPress={() => setPicked(fileId)}>
              <Photo fileId={fileId} style={[styles.small, fileId === shown && styles.current]} />
            </Touchable>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  large: {width: '100%', maxWidth: 420, aspectRatio: 1.25, borderRadius: radius.group},
  small: {width: 56, height: 56, borderRadius: radius.tile},
  current: {borderWidth: 2, borderColor: palette.primary},
}));
