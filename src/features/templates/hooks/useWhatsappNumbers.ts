import {useChannels} from '@features/channels/hooks/useChannels';

/** The connected WhatsApp numbers, as options. */
export const useWhatsappNumbers = () =>
  useChannels()
    .rows.filter(({type, status}) => type === 'whatsapp' && status === 'connected')
    .map(({id, name, address}) => ({value: id, label: address, hint: name}));
