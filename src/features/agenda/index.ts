import type {ComponentType} from 'react';
import type {AppFeature, Guarded} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import type {Appointment} from '@domain/agenda/appointment';
import type {LocalDateTime} from '@domain/time/zonedTime';
import {timelineSource} from '@features/timeline/timelineSource';
import {AppointmentEntry} from './components/AppointmentEntry';
import {agendaText} from './locales';

declare module '@core/features/screens' {
  interface TabParams {
    Agenda: undefined;
  }
  interface ScreenParams {
    Appointment: {appointmentId: string};
    NewAppointment:
      | {contactId?: string; agentUid?: string; serviceId?: string; start?: LocalDateTime}
      | undefined;
    EditAppointment: {appointmentId: string};
    Services: undefined;
    WorkingHours: undefined;
    CalendarLink: undefined;
  }
}

declare module '@core/features/AppFeature' {
  interface Slots {
    /** A part of an appointment's screen. */
    appointmentSections: Guarded & {
      name: string;
      Section: ComponentType<{appointment: Appointment}>;
    };
  }
}

const view = 'agenda.view';
const book = 'agenda.book';

export const agendaFeature: AppFeature = {
  tabs: {
    Agenda: {
      component: deferred(async () => (await import('./screens/AgendaScreen')).AgendaScreen),
      path: 'agenda',
      icon: 'calendar',
      label: () => agendaText('title'),
      permission: view,
    },
  },
  screens: {
    NewAppointment: {
      component: deferred(
        async () => (await import('./screens/AppointmentFormScreens')).NewAppointmentScreen,
      ),
      path: 'appointments/new',
      permission: book,
    },
    Appointment: {
      component: deferred(
        async () => (await import('./screens/AppointmentScreen')).AppointmentScreen,
      ),
      path: 'appointments/:appointmentId',
      permission: view,
    },
    EditAppointment: {
      component: deferred(
        async () => (await import('./screens/AppointmentFormScreens')).EditAppointmentScreen,
      ),
      path: 'appointments/:appointmentId/edit',
      permission: book,
    },
    Services: {
      component: deferred(async () => (await import('./screens/ServicesScreen')).ServicesScreen),
      path: 'agenda/services',
      permission: 'agenda.manage',
    },
    WorkingHours: {
      component: deferred(
        async () => (await import('./screens/WorkingHoursScreen')).WorkingHoursScreen,
      ),
      path: 'agenda/hours',
      permission: book,
    },
    CalendarLink: {
      component: deferred(
        async () => (await import('./screens/CalendarLinkScreen')).CalendarLinkScreen,
      ),
      path: 'agenda/calendar',
      permission: book,
    },
  },
  slots: {
    timeline: [
      timelineSource('appointments', {
        permission: view,
        timeField: 'createdAt',
        Entry: AppointmentEntry,
      }),
    ],
    customerActions: [
      {
        icon: 'calendar',
        label: () => agendaText('bookOne'),
        permission: book,
        open: (navigation, {contactId}) => navigation.navigate('NewAppointment', {contactId}),
      },
    ],
  },
};
