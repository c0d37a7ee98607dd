import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useCommand} from '@core/commands/useCommand';
import type {LocalFile} from '@core/device/Media';
import {useDevice} from '@core/runtime/Runtime';
import {channelTraits} from '@domain/channels/channelTypes';
import {requireSizeWithin, requireUploadable} from '@domain/files/uploadRules';
import {sendPhoto} from '@domain/inbox/commands';
import {Button, Sheet, Submit, Text, TextField} from '@shared/components';
import {radius} from '@shared/constants';
import {useAction, useForm} from '@shared/hooks';
import {useUploadOnce} from '../hooks/useUploadOnce';
import {useInboxText} from '../locales';
import type {ComposerToolProps} from '../slots';

const caption = sendPhoto.input.pick({text: true});

export function PhotoSheet({conversation, onClose}: ComposerToolProps) {
  const t = useInboxText();
  const {pickPhoto} = useDevice();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const limit = channelTraits[conversation.channelType].photoMegabytes;
  const pick = useAction(async (source: 'library' | 'camera') => {
    const picked = await pickPhoto(source);
    if (picked) {
      requireSizeWithin(picked.size, limit);
      requireUploadable('replyPhoto', picked);
      setPhoto(picked);
    }
  });
  return (
    <Sheet title={t('kind.image')} hasUnsavedInput={photo !== null} onClose={onClose}>
      {photo ? (
        <PhotoForm photo={photo} conversationId={conversation.id} onDone={onClose} />
      ) : (
        <>
          <Text color="secondary">{t('photo.limits', {limit})}</Text>
          <Button icon="image" label={t('photo.choose')} onPress={() => pick.run('library')} />
          <Button
            icon="camera"
            variant="outline"
            label={t('photo.take')}
            onPress={() => pick.run('camera')}
          />
        </>
      )}
    </Sheet>
  );
}

function PhotoForm({
  photo,
  conversationId,
  onDone,
}: {
  photo: LocalFile;
  conversationId: string;
  onDone(): void;
}) {
  const t = useInboxText();
  const upload = useUploadOnce('replyPhoto');
  const send = useCommand(sendPhoto);
  const form = useForm(
    caption,
    async ({text}) => send({conversationId, text, fileId: await upload(photo)}),
    {defaults: {text: ''}, onDone},
  );
  return (
    <>
      <Image
        source={{uri: photo.uri}}
        resizeMode="contain"
        accessibilityLabel={t('kind.image')}
        style={styles.preview}
      />
      <TextField form={form} name="text" label={t('photo.caption')} isLast />
      <Submit form={form} submitLabel={t('photo.send')} />
    </>
  );
}

const styles = StyleSheet.create({preview: {height: 220, borderRadius: radius.group}});
