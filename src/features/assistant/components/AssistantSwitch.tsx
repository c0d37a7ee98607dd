import {switchAssistant} from '@domain/assistant/commands';
import type {Conversation} from '@domain/inbox/conversation';
import {IconButton} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useAssistantText} from '../locales';

export function AssistantSwitch({conversation: {id, aiEnabled}}: {conversation: Conversation}) {
  const t = useAssistantText();
  const flip = useCommandAction(switchAssistant, {
    toast: t(aiEnabled ? 'switch.isOff' : 'switch.isOn'),
  });
  return (
    <IconButton
      icon={aiEnabled ? 'zap' : 'zap-off'}
      color={aiEnabled ? 'primary' : 'secondary'}
      label={t(aiEnabled ? 'switch.turnOff' : 'switch.turnOn')}
      disabled={flip.isBusy}
      onPress={() => flip.run({conversationId: id, isOn: !aiEnabled})}
    />
  );
}
