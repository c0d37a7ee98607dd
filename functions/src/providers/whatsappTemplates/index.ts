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

const storedComponents = z.object({components: z.array(z.looseObject({type: z.string()}))});

function buildBodyComponent({body, examples}: Submission) {
  const example = {
    body_text_named_params: examples.map(each => ({param_name: each.name, example: each.example})),
  };
  return {type: 'BODY', text: body, example: examples.length > 0 ? example : undefined};
}

const buildButtonComponents = ({buttons}: Submission) =>
  buttons.length > 0
    ? [{type: 'BUTTONS', buttons: buttons.map(text => ({type: 'QUICK_REPLY', text}))}]
    : [];

export function createWhatsappBusiness(settings: Settings): WhatsappBusiness {
  const graph = new GraphApi(settings.META_GRAPH_URL);
  return {
    async submitTemplate({businessAccountId, accessToken: token}, submission) {
      const {providerId, name, language, category, lifetime} = submission;
      const bodyComponent = buildBodyComponent(submission);
      const options = {
        parameter_format: 'NAMED',
        message_send_ttl_seconds: lifetime && lifetime / seconds(1),
      };
      if (providerId) {
        // An edit replaces all components, and the header, footer and URL buttons exist only at Meta.
        const stored = await graph.callOrRefuse({
          path: `${providerId}?fields=components`,
          token,
          expect: storedComponents,
        });
        const components = stored.components.map(component =>
          component.type === 'BODY' ? bodyComponent : component,
        );
        await graph.callOrRefuse({
          path: providerId,
          token,
          body: {...options, components},
          expect: z.object({success: z.literal(true)}),
        });
        return {providerId, status: 'pending'};
      }
      const components = [bodyComponent, ...buildButtonComponents(submission)];
      return graph.callOrRefuse({
        path: `${businessAccountId}/message_templates`,
        token,
        body: {...options, components, name, language, category: category.toUpperCase()},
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
