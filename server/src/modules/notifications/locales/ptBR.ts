import type { en } from './en.js';

export const ptBR: typeof en = {
  new_offer: { title: 'Novo pedido', body: 'Chegou um pedido de {amount}. Você tem um minuto.' },
  offer_expired: { title: 'Pedido perdido', body: 'Um pedido de {amount} expirou sem resposta.' },
  order_accepted: { title: 'Pedido aceito', body: '{seller} aceitou seu pedido de {amount}.' },
  order_on_the_way: { title: 'A caminho', body: '{seller} saiu com o seu pedido.' },
  order_delivered: { title: 'Pedido entregue', body: 'Veja a foto e avalie {seller}.' },
  order_expired: {
    title: 'Pedido expirado',
    body: '{seller} não respondeu a tempo. Escolha outro entregador.',
  },
  order_declined: {
    title: 'Pedido não aceito',
    body: '{seller} não pode entregar agora. Escolha outro entregador.',
  },
  order_cancelled_by_seller: {
    title: 'Pedido cancelado',
    body: '{seller} não conseguiu concluir a entrega. Toque para ver o motivo.',
  },
  order_cancelled_by_buyer: {
    title: 'Pedido cancelado',
    body: 'O cliente cancelou o pedido de {amount}.',
  },
  offline_no_signal: {
    title: 'Você está offline',
    body: 'Ficamos 30 minutos sem a sua localização. Fique online para voltar a receber pedidos.',
  },
  offline_missed_offers: {
    title: 'Você está offline',
    body: 'Três pedidos seguidos ficaram sem resposta. Fique online quando puder atender.',
  },
  verification_approved: {
    title: 'Cadastro aprovado',
    body: 'Cadastre seus produtos e fique online para começar a vender.',
  },
  verification_rejected: {
    title: 'Seu cadastro precisa de um ajuste',
    body: 'Veja o que corrigir e envie de novo.',
  },
  bill_closed: {
    title: 'A fatura de {month} fechou',
    body: 'A taxa é de {amount} e vence no dia 10.',
  },
  bill_due: {
    title: 'Hora de pagar a fatura de {month}',
    body: 'Pague {amount} com PIX até o dia 15 para continuar recebendo pedidos.',
  },
  bill_overdue: {
    title: 'A fatura de {month} está atrasada',
    body: 'Pague {amount} com PIX para voltar a ficar online.',
  },
  bill_paid: {
    title: 'Fatura paga',
    body: 'A fatura de {month}, de {amount}, está quitada. Obrigado!',
  },
};
