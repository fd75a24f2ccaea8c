import type { en } from './en.js';

export const ptBR: typeof en = {
  intents: {
    sign_in: {
      title: 'Entre com sua chave de acesso',
      body: 'Use a digital, o rosto ou o bloqueio de tela. Sem senha para lembrar.',
      action: 'Usar chave de acesso',
    },
    sign_up: {
      title: 'Crie sua chave de acesso',
      body: 'Você vai entrar com a digital, o rosto ou o bloqueio de tela. Eles nunca saem do seu celular.',
      action: 'Criar chave de acesso',
    },
    add: {
      title: 'Adicione uma chave de acesso',
      body: 'Na próxima vez, entre com a digital, o rosto ou o bloqueio de tela. Eles nunca saem do seu celular.',
      action: 'Criar chave de acesso',
    },
  },
  outcomes: {
    completed: { title: 'Chave confirmada', body: 'Volte ao app para concluir.' },
    expired: {
      title: 'Esta página expirou',
      body: 'Por segurança, ela vale uma única vez, por poucos minutos. Volte ao app e comece de novo.',
    },
    unsupported: {
      title: 'Chaves de acesso não funcionam aqui',
      body: 'Atualize este navegador e tente de novo, ou volte ao app e use uma senha.',
    },
  },
  errors: {
    cancelled: 'A chave não foi confirmada. Tente de novo, ou cancele e use uma senha.',
    unknown: 'Esta chave não está ligada a uma conta. Escolha outra, ou cancele e use uma senha.',
    duplicate: 'Este aparelho já tem uma chave de acesso da sua conta.',
    failed: 'Não foi possível verificar a chave. Confira sua conexão e tente de novo.',
  },
  cancel: 'Cancelar',
  returnToApp: 'Voltar ao Botijá',
};
