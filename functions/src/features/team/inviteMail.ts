import {mailBody} from '@server/core/mail/mailBody';
import type {Mail} from '@server/core/mail/Mailer';
import type {Unit} from '@server/core/store/Unit';

const wording = {
  en: (business: string, code: string) => ({
    subject: `Join ${business} on Hilanda`,
    text: `You are invited to work with ${business} on Hilanda. Sign in or create an account, then enter this code:\n\n${code}\n\nIt works once, for 7 days.`,
    label: 'Join the team',
  }),
  es: (business: string, code: string) => ({
    subject: `Únete a ${business} en Hilanda`,
    text: `Te invitaron a trabajar con ${business} en Hilanda. Inicia sesión o crea una cuenta, y escribe este código:\n\n${code}\n\nSirve una sola vez, durante 7 días.`,
    label: 'Unirme al equipo',
  }),
};

export function inviteMail({workspace, services}: Unit, to: string, code: string): Mail {
  const {subject, text, label} = wording[workspace.language](workspace.name, code);
  return {
    to,
    subject,
    ...mailBody({
      business: workspace.name,
      text,
      action: {label, url: `${services.publicUrl}/join?code=${code}`},
    }),
  };
}
