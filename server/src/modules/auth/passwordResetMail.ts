import type { MailMessage } from '../../adapters/mailer.js';
import type { Locale } from '../../db/schema/users.js';

type MailContent = Omit<MailMessage, 'to'>;

/** Contains no text that a user wrote, since anyone can sign up with another person's email. */
export function renderPasswordResetMail(
  locale: Locale,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  const contentByLocale: Record<Locale, MailContent> = {
    en: {
      subject: 'Your Botijá password reset code',
      text: [
        'Type this code in the Botijá app to choose a new password:',
        code,
        `It works once, for ${lifetimeMinutes} minutes. Don't share it: no driver and nobody from our team will ask for it.`,
        'The new password signs you out of other devices and removes your passkeys. You can add them again in Account.',
        "If you didn't ask for a code, ignore this email. Your password stays the same.",
      ].join('\n\n'),
    },
    'pt-BR': {
      subject: 'Seu código para redefinir a senha do Botijá',
      text: [
        'Digite este código no app Botijá para criar uma nova senha:',
        code,
        `Ele vale uma única vez, por ${lifetimeMinutes} minutos. Não compartilhe: nenhum entregador e ninguém da nossa equipe vai pedir esse código.`,
        'A nova senha desconecta seus outros aparelhos e remove suas chaves de acesso. Você pode criá-las de novo em Conta.',
        'Se você não pediu um código, ignore este e-mail. Sua senha continua a mesma.',
      ].join('\n\n'),
    },
  };
  return contentByLocale[locale];
}
