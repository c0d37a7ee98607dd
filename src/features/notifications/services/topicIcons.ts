import type {NotificationTopic} from '@domain/notifications/records';
import type {Glyph} from '@shared/components';

export const topicIcons: Record<NotificationTopic, Glyph> = {
  assignments: 'user-check',
  messages: 'message-circle',
  handoffs: 'zap',
  appointments: 'calendar',
  tickets: 'life-buoy',
  sales: 'trending-up',
  stock: 'package',
  admin: 'shield',
};
