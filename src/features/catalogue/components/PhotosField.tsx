import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ActivityIndicator} from 'react-native';
import {useUpload} from '@core/files/useUpload';
import {useDevice} from '@core/runtime/Runtime';
import {mostPhotos} from '@domain/catalogue/commands';
import {ActionSheet, Captioned, Icon, Inline, Photo, Touchable} from '@shared/components';
import {radius} from '@shared/constants';
import {useAction, useDisclosure} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {themedStyles, usePalette} from '@shared/theme/theme';
import type {ProductForm} from '../hooks/useProductForm';
import {useCatalogueText} from '../locales';

export function PhotosField({form}: {form: ProductForm}) {
  const t = useCatalogueText();
  const styles = useStyles();
  const palette = usePalette();
  const {pickPhoto, kind} = useDevice();
  const upload = useUpload('productPhoto');
  const sources = useDisclosure();
  const [opened, setOpened] = useState<string | null>(null);
  const photos = useWatch({control: form.control, name: 'photos'}) ?? [];
  const setPhotos = (fileIds: string[]) => form.setValue('photos', fileIds, {shouldDirty: true});
  const others = photos.filter(fileId => fileId !== opened);

  const add = useAction(async (source: 'library' | 'camera') => {
    const file = await pickPhoto(source);
    if (file) {
      const {id} = await upload(file);
      setPhotos([...(form.getValues('photos') ?? []), id]);
    }
  });

  return (
    <Captioned label={t('fields.photos')}>
      <Inline wrap>
        {photos.map((fileId, index) => (
          <Touchable
            key={fileId}
            aria-label={t('photos.numbered', {number: index + 1})}
            onPress={() => setOpened(fileId)}>
            <Photo fileId={fileId} style={styles.tile} />
          </Touchable>
        ))}
        {photos.length < mostPhotos && (
          <Touchable
            aria-label={t('photos.add')}
            disabled={add.isBusy}
            onPress={kind === 'phone' ? sources.open : () => add.run('library')}
            style={[styles.tile, styles.add]}>
            {add.isBusy ? (
              <ActivityIndicator color={palette.primary} aria-hidden />
            ) : (
              <Icon name="camera" size={24} color="primary" />
            )}
          </Touchable>
        )}
      </Inline>
      {sources.isOpen && (
        <ActionSheet
          title={t('photos.add')}
          onClose={sources.close}
          actions={[
            {icon: 'camera', label: t('photos.take'), onPress: () => add.run('camera')},
            {icon: 'image', label: t('photos.pick'), onPress: () => add.run('library')},
          ]}
        />
      )}
      {opened ? (
        <ActionSheet
          title={t('photos.numbered', {number: photos.indexOf(opened) + 1})}
          onClose={() => setOpened(null)}
          actions={[
            opened !== photos[0] && {
              icon: 'star',
              label: t('photos.makeCover'),
              onPress: () => setPhotos([opened, ...others]),
            },
            {
              icon: 'trash-2',
              label: commonText('remove'),
              isDestructive: true,
              onPress: () => setPhotos(others),
            },
          ]}
        />
      ) : null}
    </Captioned>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {width: 72, height: 72, borderRadius: radius.group},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.primary,
    backgroundColor: palette.primaryTint,
  },
}));
