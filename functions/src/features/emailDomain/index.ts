import type {Feature} from '@server/core/Feature';
import type {ResolveTxt} from '@server/core/mail/Mailer';

export const emailDomainFeature = (_dependencies: {
  resolveTxt: ResolveTxt;
  spfMechanism?: string;
}): Feature => ({name: 'emailDomain'});
