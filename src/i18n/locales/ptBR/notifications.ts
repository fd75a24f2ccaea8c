import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Avisos',
  bell_zero: 'Avisos',
  bell_one: 'Avisos, 1 não lido',
  bell_other: 'Avisos, {{count}} não lidos',
  markAllRead: 'Marcar como lidos',
  unread: 'Não lido',
  earlier: 'Anteriores',
  justNow: 'agora',
  channels: { offers: 'Novos pedidos', updates: 'Avisos de pedidos e da conta' },
  permission: {
    message: 'Quer um aviso quando o pedido sair para entrega?',
    action: 'Quero',
    dismiss: 'Não precisa',
  },
  empty: {
    title: 'Nada de novo por aqui',
    message: 'As novidades dos seus pedidos e da sua conta aparecem aqui.',
    action: 'Voltar ao início',
  },
};
