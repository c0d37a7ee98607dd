import {pooledText} from '@core/i18n/pooledText';
import type {Notification} from '@domain/notifications/records';
import {commonText} from '@shared/locales';
import {notificationsText} from '../locales';

/** A kind that only a newer server knows is shown by its topic. */
export const sentenceOf = ({kind, topic, values}: Notification) =>
  pooledText('notifications', kind, {
    ...values,
    customer: values.customer || commonText('unnamedCustomer'),
  }) ?? notificationsText(`topic.${topic}`);
