import {StyleSheet} from 'react-native';
import type {Message} from '@domain/inbox/message';
import {Text} from '@shared/components';
import {useAssistantText} from '../locales';
import {Citations} from './Citations';

/** What the assistant heard in a voice message, or answered from. */
export function MessageFootnotes({message: {attachments = [], citations}}: {message: Message}) {
  const t = useAssistantText();
  const words = attachments.flatMap(({transcript}) => transcript ?? []).join(' ');
  if (words) {
    return (
      <Text selectable color="secondary" style={styles.transcript}>
        {t('transcript', {words})}
      </Text>
    );
  }
  return citations ? <Citations citations={citations} align="right" /> : null;
}

const styles = StyleSheet.create({transcript: {maxWidth: '80%'}});
