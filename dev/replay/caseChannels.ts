import type {ChannelType} from '@domain/channels/channelTypes';
import type {Backend} from '../backend/Backend';
import type {Business} from '../backend/Business';
import type {Line} from '../customers/Line';
import {newWhatsappCredentials, WhatsappLine} from '../customers/WhatsappLine';

interface CaseChannel {
  /** Connects the account whose id the recorded cases carry. */
  connect(backend: Backend, business: Business): Promise<Line>;
  /** The provider's answer to a send that it accepts under this id. */
  acceptance(providerId: string): object;
}

export const caseChannels: Partial<Record<ChannelType, CaseChannel>> = {
  whatsapp: {
    connect: (backend, business) =>
      WhatsappLine.connect(backend, business, newWhatsappCredentials('100200300400500')),
    acceptance: id => ({messages: [{id}]}),
  },
};
