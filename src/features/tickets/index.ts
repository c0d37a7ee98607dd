import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {timelineSource} from '@features/timeline/timelineSource';
import type {CustomerContext} from '@shared/hooks';
import {TicketEntry} from './components/TicketEntry';
import {ticketsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Tickets: undefined;
    NewTicket: CustomerContext | undefined;
    Ticket: {ticketId: string};
    Incidents: undefined;
    Incident: {incidentId: string};
  }
}

const permission = 'tickets.view';

export const ticketsFeature: AppFeature = {
  screens: {
    Tickets: {
      component: deferred(async () => (await import('./screens/TicketsScreen')).TicketsScreen),
      path: 'tickets',
      permission,
    },
    NewTicket: {
      component: deferred(async () => (await import('./screens/NewTicketScreen')).NewTicketScreen),
      path: 'tickets/new',
      permission: 'tickets.edit',
    },
    Ticket: {
      component: deferred(async () => (await import('./screens/TicketScreen')).TicketScreen),
      path: 'tickets/:ticketId',
      permission,
    },
    Incidents: {
      component: deferred(async () => (await import('./screens/IncidentsScreen')).IncidentsScreen),
      path: 'incidents',
      permission,
    },
    Incident: {
      component: deferred(async () => (await import('./screens/IncidentScreen')).IncidentScreen),
      path: 'incidents/:incidentId',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'serve',
        screen: 'Tickets',
        icon: 'life-buoy',
        label: () => ticketsText('title'),
        permission,
      },
      {
        section: 'serve',
        screen: 'Incidents',
        icon: 'layers',
        label: () => ticketsText('incidents.title'),
        permission,
      },
    ],
    timeline: [timelineSource('tickets', {permission, timeField: 'createdAt', Entry: TicketEntry})],
    customerActions: [
      {
        icon: 'life-buoy',
        label: () => ticketsText('new'),
        permission: 'tickets.edit',
        open: (navigation, customer) => navigation.navigate('NewTicket', customer),
      },
    ],
  },
};
