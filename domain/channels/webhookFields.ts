import type {ChannelType, Network} from './channelTypes';

/** The webhook fields that each channel needs, in Meta's names, by the product that delivers them. */
export const webhookFields: Record<Network | 'whatsapp', Partial<Record<ChannelType, string[]>>> = {
  whatsapp: {
    whatsapp: [
      'messages',
      'smb_message_echoes',
      'message_template_status_update',
      'template_category_update',
      'user_preferences',
    ],
  },
  facebook: {
    messenger: [
      'messages',
      'message_echoes',
      'message_edits',
      'message_reactions',
      'message_deliveries',
      'message_reads',
      'messaging_postbacks',
      'standby',
    ],
    social_comments: ['feed'],
  },
  instagram: {
    instagram: [
      'messages',
      'message_edit',
      'message_reactions',
      'messaging_postbacks',
      'messaging_seen',
      'standby',
    ],
    social_comments: ['comments', 'live_comments'],
  },
};
