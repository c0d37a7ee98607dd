export const en = {
  title: 'Notifications',
  isNew: 'New',
  new_one: '{{count}} new notification',
  new_other: '{{count}} new notifications',
  empty: {title: 'Nothing new', hint: 'Assignments, handoffs and new messages will appear here.'},
  settings: {
    title: 'Notification settings',
    inApp: 'In the app',
    byEmail: 'By email',
    waiting: 'Customers left waiting',
    waitingHint:
      'Goes to {{email}} when a conversation of yours, or an unassigned one, has had no answer for {{minutes}} minutes.',
  },
  topic: {
    assignments: 'Assigned to me',
    messages: 'New messages',
    handoffs: 'Handoffs from the assistant',
    appointments: 'Appointments',
    tickets: 'Tickets',
    sales: 'Deals and quotes',
    stock: 'Stock',
    admin: 'Workspace problems',
  },
  notifications: {
    'conversation-assigned': 'The conversation with {{customer}} was assigned to you',
    'conversation-handed-off': '{{customer}} needs a person: the assistant handed over',
    'new-message': 'New message from {{customer}}',
    'snooze-ended': 'The conversation with {{customer}} is back in the inbox',
  },
};
