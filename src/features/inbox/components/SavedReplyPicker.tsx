import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {addressedTo} from '@domain/inbox/savedReplies';
import {SearchSheet} from '@shared/components';
import {useInboxText} from '../locales';
import type {ComposerToolProps} from '../slots';

export function SavedReplyPicker({
  conversation: {contactName},
  insertText,
  onClose,
}: ComposerToolProps) {
  const t = useInboxText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  return (
    <SearchSheet
      title={t('saved.title')}
      collection="savedReplies"
      query={{orderBy: 'sortName'}}
      describe={({name, text}) => ({label: name, hint: addressedTo(contactName, text)})}
      empty={{
        icon: 'bookmark',
        title: t('saved.empty'),
        hint: t('saved.pickerHint'),
        action: can('inbox.savedReplies') && {
          label: t('saved.open'),
          onPress: () => navigation.navigate('SavedReplies'),
        },
      }}
      onPick={({text}) => insertText(addressedTo(contactName, text))}
      onClose={onClose}
    />
  );
}
