import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {timelineSource} from '@features/timeline/timelineSource';
import {NoteEntry} from './components/NoteEntry';
import {notesText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    NewNote: {contactId: string};
  }
}

const permission = 'inbox.reply';

export const notesFeature: AppFeature = {
  screens: {
    NewNote: {
      component: deferred(async () => (await import('./screens/NewNoteScreen')).NewNoteScreen),
      path: 'notes/new/:contactId',
      permission,
    },
  },
  slots: {
    timeline: [
      timelineSource('notes', {permission: 'inbox.view', timeField: 'createdAt', Entry: NoteEntry}),
    ],
    composerTools: [
      {
        icon: 'edit-3',
        label: () => notesText('privateNote'),
        isForTeam: true,
        permission,
        Sheet: deferred(async () => (await import('./components/NoteSheet')).NoteSheet),
      },
      {
        icon: 'mic',
        label: () => notesText('voiceNote'),
        isForTeam: true,
        permission,
        Sheet: deferred(async () => (await import('./components/VoiceNoteSheet')).VoiceNoteTool),
      },
    ],
    customerActions: [
      {
        icon: 'edit-3',
        label: () => notesText('add'),
        permission,
        isOffered: ({conversationId}) => !conversationId,
        open: (navigation, {contactId}) => navigation.navigate('NewNote', {contactId}),
      },
    ],
  },
};
