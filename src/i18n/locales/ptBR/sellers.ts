import type { sellers as english } from '../en/sellers';

export const sellers: typeof english = {
  order: 'Pedir',
  orderFrom: 'Pedir de {{name}}',
  openStoreHint: 'Abre a loja do entregador',
  deliveryIncluded: 'frete incluso',
  busy: 'Em entrega',
  noGas: 'Sem gás no momento',
  noGasOfSize: 'Sem gás de {{size}} no momento',
  badges: { closest: 'Mais perto', bestPrice: 'Menor preço' },
  widenRadius: 'Buscar em {{radiusKm}} km',
  alternatives: {
    title: 'Entregadores livres agora',
    emptyTitle: 'Nenhum outro entregador livre agora',
    emptyMessage: 'Continuamos procurando em até {{radiusKm}} km.',
  },
  reviews: {
    title: 'Avaliações',
    count_one: '1 avaliação',
    count_other: '{{count}} avaliações',
    stars: '{{stars}} de 5 estrelas',
    source: 'Só quem recebeu um pedido pode avaliar.',
    newestFirst: 'Mais recentes',
    empty: {
      title: 'Ainda sem avaliações',
      message:
        'Esse entregador chegou há pouco. Depois de uma entrega, você pode deixar a primeira.',
      action: 'Voltar para a loja',
    },
  },
};
