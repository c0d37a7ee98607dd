import {refusalText} from '@core/i18n/pooledText';
import {useLiveRecord, type LiveRecord} from '@core/live/useLiveRecord';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {channelTraits} from '@domain/channels/channelTypes';
import type {FileLink} from '@domain/files/records';
import type {RefusalDetails} from '@domain/kernel/Refusal';
import {
  Blank,
  Button,
  Inline,
  Screen,
  Text,
  WithRecord,
  type HeaderProps,
} from '@shared/components';
import {useAction, useDisclosure} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {usePdfText} from '../locales';
import {ConversationPicker} from './ConversationPicker';

interface Props extends HeaderProps {
  /** The answer of the command that makes the file. */
  pdf: Omit<LiveRecord<FileLink>, 'isCached'> & {refusal: RefusalDetails | null};
  /** Gives the file to share, where that differs from the one on show. */
  prepareToShare?(): Promise<FileLink>;
  send: {run(conversationId: string): unknown; isBusy: boolean} | false;
  /** With a private `conversationId`, sending skips the conversation picker. */
  recipient?: {contactId: string; conversationId: string | null};
  footnote?: string;
}

export function PdfScreen({pdf, prepareToShare, send, recipient, footnote, ...header}: Props) {
  const t = usePdfText();
  const {PdfView, shareFile, kind} = useDevice();
  const {can} = useMembership();
  const picker = useDisclosure();
  const share = useAction(async (shown: FileLink) =>
    shareFile((await prepareToShare?.()) ?? shown),
  );
  const file = pdf.record;
  const {record: conversation, status: conversationStatus} = useLiveRecord(
    'conversations',
    can('inbox.view') ? recipient?.conversationId : null,
  );
  // A file cannot be sent under a public comment, so the user picks a private conversation.
  const isPublic = conversation && channelTraits[conversation.channelType].isPublic;
  const defaultConversationId = isPublic ? null : recipient?.conversationId;

  const footer = file && (
    <>
      {footnote ? (
        <Text variant="meta" color="secondary" align="center">
          {footnote}
        </Text>
      ) : null}
      <Inline>
        <Button
          grow
          variant="outline"
          label={t(kind === 'phone' ? 'share' : 'download')}
          isBusy={share.isBusy}
          onPress={() => share.run(file)}
        />
        {send && can('inbox.reply') && (
          <Button
            grow
            label={t('send')}
            isBusy={send.isBusy}
            disabled={conversationStatus === 'loading'}
            onPress={() =>
              defaultConversationId ? send.run(defaultConversationId) : picker.open()
            }
          />
        )}
      </Inline>
    </>
  );

  return (
    <Screen {...header} footer={footer}>
      {pdf.status === 'error' && pdf.refusal ? (
        <Blank
          icon="file-text"
          title={commonText('state.error.title')}
          hint={refusalText(pdf.refusal)}
          action={{label: commonText('retry'), onPress: pdf.retry}}
        />
      ) : (
        <WithRecord live={pdf}>{({url, name}) => <PdfView url={url} title={name} />}</WithRecord>
      )}
      {picker.isOpen && send && (
        <ConversationPicker
          contactId={recipient?.contactId}
          onPick={send.run}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
