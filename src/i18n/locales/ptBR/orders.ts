import type { orders as english } from '../en/orders';

export const orders: typeof english = {
  title: 'Seus pedidos',
  inProgress: 'Em andamento',
  earlier: 'Anteriores',
  track: 'Acompanhar',
  statuses: {
    pending: 'Aguardando',
    accepted: 'Aceito',
    on_the_way: 'A caminho',
    delivered: 'Entregue',
    cancelled: 'Cancelado',
    expired: 'Expirado',
  },
  empty: {
    title: 'Nenhum pedido ainda',
    buyer: {
      message: 'Seus pedidos ficam guardados aqui, prontos para repetir.',
      action: 'Encontrar entregador',
    },
    seller: {
      message: 'Fique online. Os pedidos que você receber ficam guardados aqui.',
      action: 'Ir para o início',
    },
  },
  detail: {
    title: 'Detalhes do pedido',
    expiryReason: 'O pedido não foi aceito em até um minuto.',
    items: 'Itens',
    unitPrice: '{{price}} cada',
    total: 'Total com frete',
    payment: 'Pagamento',
    paymentStatuses: { paid: 'pago', due: 'na entrega', notCharged: 'não cobrado' },
    changeFor: 'Troco para {{amount}}',
    delivery: 'Entrega',
    instructions: 'Recado para o entregador',
    hiddenAddress: 'O endereço completo só aparece durante a entrega.',
    ratePrompt: 'Como foi a entrega?',
    rate: 'Avaliar',
  },
};
