import type { catalog as english } from '../en/catalog';

export const catalog: typeof english = {
  add: 'Novo item',
  onSale: 'À venda: {{name}}',
  stock: 'Estoque',
  stockOf: 'estoque de {{name}}',
  badges: { paused: 'Pausado', outOfStock: 'Esgotado', runningLow: 'Acabando' },
  defaultNames: { gas: 'Gás de cozinha', water: 'Água mineral' },
  empty: {
    title: 'O que você vende?',
    message:
      'Escolha um item e diga o preço. Ele aparece para os clientes quando você fica online.',
    preset: '{{size}} e outros',
  },
  form: {
    newTitle: 'Novo item',
    editTitle: 'Editar item',
    category: 'Categoria',
    size: 'Tamanho',
    otherSize: 'Outro',
    customSize: 'Outro tamanho',
    customSizeExamples: { gas: '8 kg', water: '5 L' },
    name: 'Nome',
    price: 'Preço',
    priceHint: 'Com a entrega',
    priceRange: 'Digite um preço de {{min}} a {{max}}',
    stockHint: 'Em unidades',
    stockRange: 'Digite de 0 a {{max}}',
    stockChanged:
      'O estoque foi de {{from}} para {{to}} enquanto você editava. Com a sua alteração, vai ficar em {{result}}.',
    isRefill: {
      label: 'Recarga',
      on: 'O cliente entrega o vasilhame vazio',
      off: 'Vendido com vasilhame novo',
    },
    active: { label: 'À venda', on: 'Os clientes podem pedir', off: 'Não aparece na sua loja' },
    create: 'Colocar à venda',
    save: 'Salvar item',
    saved: 'Item salvo',
    missingTitle: 'Este item não existe mais',
    missingMessage: 'Ele foi excluído do seu catálogo.',
  },
  deletion: {
    action: 'Excluir item',
    title: 'Excluir este item?',
    message:
      '{{name}} sai da sua loja. Os pedidos anteriores não mudam. Para esconder por um tempo, é só pausar.',
  },
};
