import type { checkout as english } from '../en/checkout';

export const checkout: typeof english = {
  placeOrder: 'Fazer pedido',
  orderAgain: 'Pedir de novo',
  seeOtherSellers: 'Outros entregadores',
  payment: 'Pague na entrega',
  sheet: {
    title: 'Pedir de {{name}}',
    refill: 'Na troca do vazio',
    newContainer: 'Vasilhame incluso',
    gasSize: 'Tamanho do botijão',
    addWater: 'Incluir água · {{price}}',
    allProducts: 'Ver loja',
  },
  missing: { message: 'Não tem {{products}}', gas: 'gás ({{size}})', water: 'água ({{size}})' },
  change: {
    label: 'Troco para (opcional)',
    placeholder: 'Com quanto você vai pagar?',
    hint: 'Deixe em branco se não precisar de troco',
    exact: 'Valor exato, sem troco',
    due: '{{name}} vai levar {{amount}} de troco',
    tooLow: 'Digite pelo menos o total, {{total}}',
    tooHigh: 'Valor alto demais para troco. Confira.',
  },
  lineChanges: {
    removed: 'Saiu do catálogo',
    outOfStock: 'Esgotado',
    stockShort: 'Você pediu {{previousQty}}, mas só tem {{stock}}',
    priceChanged: 'Era {{previousPrice}}, agora {{price}}',
  },
  changes: {
    titles: {
      removed: 'Um item saiu do catálogo',
      outOfStock: 'Um item esgotou',
      stockShort: 'O estoque diminuiu',
      priceChanged: 'O preço mudou',
      several: 'Seu pedido mudou',
    },
    message: 'Ainda não enviamos nada para {{name}}. Confira o novo total.',
    notLoaded: 'Um preço ou o estoque mudou, e não conseguimos carregar os detalhes.',
    previousTotal: 'Antes',
    newTotal: 'Novo total',
    confirm: 'Pedir por {{total}}',
    review: 'Revisar pedido',
  },
  unavailable: {
    notFound: {
      title: 'Este entregador não atende mais',
      message: 'Escolha outro entregador perto de você.',
    },
    offline: {
      title: '{{name}} está offline',
      message: 'Peça mais tarde ou escolha outro entregador.',
    },
    busy: {
      title: '{{name}} está em entrega',
      message: 'Espere um pouco ou escolha outro entregador.',
    },
    outOfStock: {
      title: '{{name}} ficou sem estoque',
      message: 'Escolha outro produto ou outro entregador.',
    },
  },
  unconfirmed: {
    title: 'Pedido sem confirmação',
    message: 'Confira sua internet e tente de novo. Ele não será duplicado.',
  },
  secondOrder: {
    title: 'Fazer mais um pedido?',
    message:
      'Seu pedido de {{total}} com {{name}} ainda está em andamento. Você pagará pelos dois.',
    confirm: 'Sim, quero os dois',
  },
  openOrderLimit: { title: 'Muitos pedidos de uma vez', confirm: 'Ver meus pedidos' },
};
