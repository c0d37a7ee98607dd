import type {WhatsappCredentials} from '../channels/commands';
import type {Sender} from '../contacts/matching';

export type ReviewStatus = 'pending' | 'approved' | 'rejected' | 'paused' | 'disabled';

export const templateCategories = ['marketing', 'utility'] as const;
export type TemplateCategory = (typeof templateCategories)[number];

/** What Meta says of a template. It leaves out what has not changed. */
export interface Review {
  providerId: string;
  status?: ReviewStatus;
  category?: TemplateCategory;
  reason?: string;
}

interface Wording {
  name: string;
  language: string;
  category: TemplateCategory;
  body: string;
  /** The labels of its quick replies. */
  buttons: string[];
}

export interface Submission extends Wording {
  /** Set to replace the wording of a template that Meta already has. */
  providerId: string | null;
  examples: {name: string; example: string}[];
  /** How long an undelivered message is worth delivering, in milliseconds. */
  lifetime?: number;
}

export interface RemoteTemplate extends Wording {
  providerId: string;
  status: ReviewStatus;
  reason?: string;
  /** False when sending it takes more than the body's variables, such as a picture or a code. */
  isSupported: boolean;
}

/** A WhatsApp Business account, beyond its messages. Calls throw a `Refusal` that says why they failed. */
export interface WhatsappBusiness {
  submitTemplate(credentials: WhatsappCredentials, submission: Submission): Promise<Review>;
  listTemplates(credentials: WhatsappCredentials): Promise<RemoteTemplate[]>;
  /** How many people may be written to first in a rolling day. Null when Meta does not say. */
  dailyTier(credentials: WhatsappCredentials): Promise<number | null>;
  /** From a webhook about a template's status or category. */
  readReview(payload: unknown): Review | null;
  /** From a webhook about who has stopped or resumed marketing messages. */
  readPreferences(payload: unknown): {sender: Sender; wantsMarketing: boolean}[];
}
