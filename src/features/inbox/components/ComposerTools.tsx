import {useState} from 'react';
import {useSlot} from '@core/features/AppFeature';
import type {Conversation} from '@domain/inbox/conversation';
import type {FailureReason} from '@domain/inbox/message';
import {ActionMenu, Button} from '@shared/components';
import {useDraft} from '../hooks/useDraft';
import {useInboxText} from '../locales';
import type {ComposerTool} from '../slots';

function useTools(conversation: Conversation, isUsable: (tool: ComposerTool) => unknown) {
  const {insertText} = useDraft(conversation.id);
  const [picked, setPicked] = useState<ComposerTool | null>(null);
  const actions = useSlot('composerTools')
    .filter(tool => isUsable(tool) && (tool.isOffered?.(conversation) ?? true))
    .map(tool => ({icon: tool.icon, label: tool.label(), onPress: () => setPicked(tool)}));
  return {
    actions,
    sheet: picked && (
      <picked.Sheet
        conversation={conversation}
        insertText={insertText}
        onClose={() => setPicked(null)}
      />
    ),
  };
}

export function ToolsMenu({
  conversation,
  isTextOnly,
}: {
  conversation: Conversation;
  isTextOnly: boolean;
}) {
  const t = useInboxText();
  const {actions, sheet} = useTools(
    conversation,
    tool => !isTextOnly || tool.isForTeam || tool.onlyInsertsText,
  );
  return (
    <>
      <ActionMenu
        icon="plus"
        label={t('composer.tools')}
        title={t('composer.tools')}
        actions={actions}
      />
      {sheet}
    </>
  );
}

/** The tools that still work while a plain reply cannot be sent. */
export function ToolsDespite({
  obstacle,
  conversation,
}: {
  obstacle: FailureReason;
  conversation: Conversation;
}) {
  const t = useInboxText();
  const forCustomer = useTools(
    conversation,
    tool => tool.worksWhenShut && obstacle === 'window-shut',
  );
  const forTeam = useTools(conversation, tool => tool.isForTeam);
  return (
    <>
      {forCustomer.actions.map(action => (
        <Button key={action.label} variant="outline" {...action} />
      ))}
      <ActionMenu
        icon="edit-3"
        label={t('composer.teamTools')}
        title={t('composer.teamTools')}
        actions={forTeam.actions}
      />
      {forCustomer.sheet}
      {forTeam.sheet}
    </>
  );
}
