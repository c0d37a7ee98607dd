import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {deferred} from '@core/features/deferred';
import {useMembership} from '@core/session/Membership';
import {Blank, Header} from '@shared/components';
import {themedStyles} from '@shared/theme/theme';
import {useConversation} from '../hooks/useConversation';
import {useInboxText} from '../locales';
import {ConversationBody} from './ConversationBody';

// Lazy-loaded to keep the phone number metadata out of the portal's initial bundle.
const CustomerPane = deferred(async () => (await import('./CustomerPane')).CustomerPane);

/** In points: below this, a third pane would leave the conversation narrower than a phone. */
const threePaneWidth = 1240;

export function InboxPanes({list, openId}: {list: ReactNode; openId: string | undefined}) {
  const t = useInboxText();
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.list}>{list}</View>
      {openId ? (
        <OpenConversation key={openId} conversationId={openId} />
      ) : (
        <View style={styles.conversation}>
          <Blank icon="message-circle" title={t('empty.noneOpen')} hint={t('empty.noneOpenHint')} />
        </View>
      )}
    </View>
  );
}

function OpenConversation({conversationId}: {conversationId: string}) {
  const styles = useStyles();
  const {can} = useMembership();
  const {live, header} = useConversation(conversationId);
  const showsCustomer = useWindowDimensions().width >= threePaneWidth && can('contacts.view');
  return (
    <>
      <View style={styles.conversation}>
        <Header {...header} />
        <ConversationBody live={live} />
      </View>
      {showsCustomer && live.record && (
        <View style={styles.customer}>
          <CustomerPane contactId={live.record.contactId} conversationId={conversationId} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  panes: {flex: 1, flexDirection: 'row'},
  list: {width: 340, borderRightWidth: 1, borderColor: palette.divider},
  conversation: {flex: 1},
  customer: {width: 284, borderLeftWidth: 1, borderColor: palette.divider},
}));
