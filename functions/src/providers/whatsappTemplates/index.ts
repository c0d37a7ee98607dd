import {z} from 'zod';
import type {
  RemoteTemplate,
  Submission,
  WhatsappBusiness,
} from '@domain/templates/WhatsappBusiness';
import {seconds} from '@domain/time/durations';
import type {Settings} from '@server/settings';
import {GraphApi} from '../meta/GraphApi';
import {creation, messagingLimit, preferenceNotice, reviewNotice, templatePage} from './answers';

const listedFields = 'id,name,language,status,category,rejected_reason,components';

function componentsOf({body, examples, buttons}: Submission) {
  const example = {
    body_text_named_params: examples.map(each => ({param_name: each.name, example: each.example})),
  };
  return [
    {type: 'BODY', text: body, example: examples.length > 0 ? example : undefined},
    ...(buttons.length > 0
      ? [{type: 'BUTTONS', buttons: buttons.map(text => ({type: 'QUICK_REPLY', text}))}]
      : []),
  ];
}

export function createWhatsappBusiness(settings: Settings): WhatsappBusiness {
  const graph = new GraphApi(settings.META_GRAPH_URL);
  return {
    async submitTemplate({businessAccountId, accessToken: token}, submission) {
      const {providerId, name, language, category, lifetime} = submission;
      const wording = {
        parameter_format: 'NAMED',
        components: componentsOf(submission),
        message_send_ttl_seconds: lifetime && lifetime / seconds(1),
      };
      if (providerId) {
        await graph.callOrRefuse({
          path: providerId,
          token,
          body: wording,
          expect: z.object({success: z.literal(true)}),
        });
        return {providerId, status: 'pending'};
      }
      return graph.callOrRefuse({
        path: `${businessAccountId}/message_templates`,
        token,
        body: {...wording, name, language, category: category.toUpperCase()},
        expect: creation,
      });
    },

    async listTemplates({businessAccountId, accessToken: token}) {
      const templates: RemoteTemplate[] = [];
      const query = new URLSearchParams({fields: listedFields, limit: '100'});
      for (;;) {
        const {data, paging} = await graph.callOrRefuse({
          path: `${businessAccountId}/message_templates?${query}`,
          token,
          expect: templatePage,
        });
        templates.push(...data);
        if (!paging?.next || !paging.cursors) {
          return templates;
        }
        query.set('after', paging.cursors.after);
      }
    },

    async dailyTier({phoneNumberId, accessToken: token}) {
      const answer = await graph.call({
        path: `${phoneNumberId}?fields=whatsapp_business_manager_messaging_limit`,
        token,
        expect: messagingLimit,
      });
      return answer.kind === 'ok' ? answer.data : null;
    },

    readReview: payload => reviewNotice.safeParse(payload).data ?? null,
    readPreferences: payload => preferenceNotice.safeParse(payload).data?.user_preferences ?? [],
  };
}
