import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {AssistantSwitch} from './components/AssistantSwitch';
import {MessageFootnotes} from './components/MessageFootnotes';
import {assistantText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    AssistantSetup: undefined;
  }
}

export const assistantFeature: AppFeature = {
  screens: {
    AssistantSetup: {
      component: deferred(
        async () => (await import('./screens/AssistantSetupScreen')).AssistantSetupScreen,
      ),
      path: 'customer-assistant',
      permission: 'admin.assistant',
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'AssistantSetup',
        icon: 'zap',
        label: () => assistantText('title'),
        permission: 'admin.assistant',
      },
    ],
    conversationControls: [{permission: 'inbox.reply', Control: AssistantSwitch}],
    messageFooters: [{Footer: MessageFootnotes}],
    composerTools: [
      {
        icon: 'zap',
        label: () => assistantText('suggestion.ask'),
        permission: 'inbox.reply',
        onlyInsertsText: true,
        isOffered: ({firstCustomerMessageAt}) => firstCustomerMessageAt !== null,
        Sheet: deferred(async () => (await import('./components/SuggestionSheet')).SuggestionSheet),
      },
    ],
  },
};
