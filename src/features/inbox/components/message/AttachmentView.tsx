import {useFileUrl} from '@core/files/useFileUrl';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {filePurposes} from '@domain/files/records';
import {retryMessage} from '@domain/inbox/commands';
import type {Attachment} from '@domain/inbox/message';
import {useAction, useCommandAction, useOpenLink} from '@shared/hooks';
import {useInboxText} from '../../locales';
import {AudioPlayer} from './AudioPlayer';
import {MessagePhoto} from './MessagePhoto';
import {Inset, Panel} from './Panel';

const icons = {
  image: 'image',
  sticker: 'smile',
  audio: 'mic',
  video: 'play-circle',
  document: 'file-text',
} as const;

export function AttachmentView({
  messageId,
  attachment,
}: {
  messageId: string;
  attachment: Attachment;
}) {
  const t = useInboxText();
  const {kind, fileId, name, mimeType, problem} = attachment;
  const url = useFileUrl(fileId) ?? attachment.url;
  const save = useAction(useDevice().shareFile);
  const openLink = useOpenLink();
  const retry = useCommandAction(retryMessage);
  const canRetry = useMembership().can('inbox.reply') && problem === 'download-failed';
  const panelProps = {icon: icons[kind], title: (kind === 'document' && name) || t(`kind.${kind}`)};

  if (!fileId && !url) {
    return (
      <Panel
        {...panelProps}
        lines={[
          t(`media.${problem ?? 'downloading'}`, {limit: filePurposes.received.mostMegabytes}),
          canRetry ? t('media.tapToRetry') : '',
        ]}
        onPress={canRetry ? () => retry.run({messageId}) : undefined}
      />
    );
  }
  if (kind === 'image' || kind === 'sticker') {
    return <MessagePhoto attachment={attachment} />;
  }
  if (kind === 'audio') {
    return (
      <Inset>
        <AudioPlayer url={url} />
      </Inset>
    );
  }
  const isSaved = kind === 'document' && fileId;
  return (
    <Panel
      {...panelProps}
      lines={isSaved ? [t('media.save')] : []}
      onPress={url ? () => (isSaved ? save.run({url, name, mimeType}) : openLink(url)) : undefined}
    />
  );
}
