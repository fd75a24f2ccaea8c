import type { store as english } from '../en/store';

export const store: typeof english = {
  share: 'Compartilhar o código deste entregador',
  shareMessage: 'Peça gás e água de {{name}} no Botijá com o código {{code}}: {{url}}',
  reviews: 'Avaliações',
  offline: 'Offline',
  add: 'Adicionar {{name}}',
  addAnother: 'Adicionar {{name}}, {{qty}} no carrinho',
  inStock: 'Em estoque',
  lowStock: 'Só tem {{stock}}',
  outOfStock: 'Esgotado',
  viewCart_one: 'Ver carrinho ({{count}})',
  viewCart_other: 'Ver carrinho ({{count}})',
  limits: {
    qty: 'Dá para pedir até {{max}} unidades de cada item.',
    stock: 'Todo o estoque deste item já está no seu carrinho.',
    lineCount: 'Um pedido pode ter até {{max}} itens diferentes.',
  },
  empty: { title: 'Nada à venda por enquanto', message: '{{name}} está sem produtos no catálogo.' },
};
