import type {Template} from '@domain/templates/records';
import type {Review} from '@domain/templates/WhatsappBusiness';
import type {Unit} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';

/** The only writer of a WhatsApp template's review status. `review` always comes from Meta. */
export async function applyReview(unit: Unit, template: Template, review: Review) {
  const {category = template.category, reason} = review;
  const status = review.status ?? template.status;
  const isChanged = status !== template.status;
  unit.store.templates.update(template, {
    status,
    category,
    reviewNote: reason ?? (isChanged ? null : template.reviewNote),
  });
  if (isChanged && status !== 'pending') {
    await notifyAllWho(unit, 'templates.edit', {
      topic: 'admin',
      kind: status === 'approved' ? 'templateApproved' : 'templateStopped',
      values: {name: template.name},
      link: `/templates/${template.id}`,
    });
  }
}

export async function applyReviewWebhook(unit: Unit, review: Review | null): Promise<void> {
  const template =
    review && (await unit.store.templates.first({where: {providerId: review.providerId}}));
  if (review && template) {
    // A draft was edited after its submission, so the status describes a previous body.
    await applyReview(
      unit,
      template,
      template.status === 'draft' ? {...review, status: undefined, reason: undefined} : review,
    );
  }
}
