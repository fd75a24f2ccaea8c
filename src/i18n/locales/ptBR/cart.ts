import type { cart as english } from '../en/cart';

export const cart: typeof english = {
  title: 'Seu carrinho',
  from: 'Loja de {{name}}',
  addMore: 'Mais itens',
  subtotal: 'Total com frete',
  keep: 'Manter meu carrinho',
  empty: {
    title: 'Seu carrinho está vazio',
    message: 'Abra a loja de um entregador para juntar gás e água no mesmo pedido.',
    action: 'Buscar entregador',
  },
  clear: {
    action: 'Limpar',
    title: 'Limpar o carrinho?',
    message: 'Todos os itens de {{name}} serão removidos.',
    confirm: 'Limpar carrinho',
  },
  replace: {
    title: 'Começar outro carrinho?',
    otherSeller:
      'O carrinho aceita um entregador por vez. Limpe os itens de {{currentName}} para pedir de {{newName}}.',
    sameSeller: 'Os itens que estão no carrinho serão trocados pelos deste pedido.',
    confirm: 'Limpar e adicionar',
  },
};
