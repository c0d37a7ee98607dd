import type {Unit} from '@server/core/store/Unit';

/** The click-to-chat URL of the first connected WhatsApp number, or null without one. */
export async function getWhatsappUrl({store}: Unit): Promise<string | null> {
  const channels = await store.channels.find({where: {type: 'whatsapp'}});
  const connected = channels.find(({status}) => status === 'connected');
  return connected ? `https://wa.me/${connected.address.replace(/\D/g, '')}` : null;
}
