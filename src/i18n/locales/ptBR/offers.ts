import type { offers as english } from '../en/offers';

export const offers: typeof english = {
  title: 'Novo pedido',
  titleWithAmount: 'Novo pedido de {{amount}}',
  laterOffers: '+{{offerCount}} na fila',
  bringChange: 'Leve {{amount}} de troco',
  paymentHints: { pix: 'Receba na entrega', cash: 'Sem troco', card: 'Leve a maquininha' },
  stock_zero: 'Sem estoque',
  stock_one: '1 em estoque',
  stock_other: '{{count}} em estoque',
  notInCatalog: 'Fora do seu catálogo',
  accept: 'Aceitar',
  decline: 'Recusar',
  declined: 'Pedido recusado.',
  expired: 'O pedido de {{amount}} expirou sem resposta.',
  cancelled: 'O cliente cancelou o pedido de {{amount}}.',
  deletedItem: {
    title: 'Não dá para aceitar',
    message: 'Você excluiu do catálogo um item deste pedido.',
  },
  updateStock: {
    title: 'Atualize o estoque',
    message: 'Falta estoque para este pedido. Corrija para aceitar.',
    field: 'Quantos você tem?',
    action: 'Salvar e aceitar',
  },
};
