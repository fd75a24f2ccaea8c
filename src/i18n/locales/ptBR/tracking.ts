import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  proof: 'Foto da entrega',
  unnamedSeller: 'Seu entregador',
  seeAllSellers: 'Ver todos os entregadores',
  stepNotReached: 'ainda não',
  steps: {
    pending: 'Enviado',
    accepted: 'Aceito',
    on_the_way: 'A caminho',
    delivered: 'Entregue',
    cancelled: 'Cancelado',
    expired: 'Expirado',
  },
  contact: { call: 'Ligar', whatsApp: 'Chamar no WhatsApp' },
  map: {
    label: 'Mapa da entrega',
    destination: 'Endereço de entrega',
    seller: 'Posição do entregador',
    recenter: 'Centralizar',
  },
  paymentDue: {
    pix: 'Pague com PIX na entrega',
    cash: 'Pague em dinheiro na entrega',
    card: 'Pague com cartão na entrega',
  },
  paymentWithChange: 'Dinheiro · {{change}} de troco',
  paymentMade: { pix: 'Pago com PIX', cash: 'Pago em dinheiro', card: 'Pago com cartão' },
  pending: {
    title: 'Aguardando {{name}}',
    message: 'O entregador tem um minuto para aceitar',
    cancel: 'Cancelar pedido',
    confirmTitle: 'Cancelar este pedido?',
    confirmMessage: '{{name}} não vai mais poder aceitar. Você não paga nada.',
    confirm: 'Sim, cancelar',
    keepWaiting: 'Continuar esperando',
  },
  accepted: {
    title: 'Pedido aceito',
    estimate: 'Cerca de {{minutes}} min',
    message: '{{name}} aceitou',
  },
  on_the_way: {
    title: 'Saiu para entrega',
    estimate: 'Cerca de {{minutes}} min',
    message: '{{name}} está a caminho',
  },
  arriving: 'Está chegando',
  live: 'Ao vivo',
  delayed: {
    title: 'Localização atrasada',
    message: 'Última posição às {{time}}.',
  },
  overdue: {
    title: 'Está demorando demais',
    message: 'Tente ligar para {{name}}. Se ninguém atender, você pode cancelar.',
    question: 'Seu pedido chegou?',
    explanation:
      '{{name}} pode ter feito a entrega sem sinal. Se nada chegou, cancele e escolha outro entregador. Você não paga nada.',
    arrived: 'Sim, chegou',
    arrivedReply: 'Que bom! Vai aparecer como entregue assim que {{name}} confirmar.',
    cancel: 'Não, cancelar o pedido',
  },
  delivered: {
    title: 'Seu pedido chegou',
    message: 'Entregue por {{name}} em {{minutes}} min',
    rate: 'Avaliar {{name}}',
    done: 'Concluir',
  },
  cancelReasons: {
    buyer_request: 'Cancelado como você pediu',
    declined: 'O entregador recusou',
    seller_unavailable: 'O entregador ficou indisponível',
    seller_unresponsive: 'O entregador não chegou',
    buyer_absent: 'Não havia ninguém no endereço',
    address_not_found: 'O entregador não achou o endereço',
    no_empty_container: 'Sem vasilhame vazio para a troca',
    payment_failed: 'O pagamento não foi concluído',
    out_of_stock: 'O entregador ficou sem estoque',
    vehicle_problem: 'O entregador teve um problema no veículo',
    other: 'Cancelado pelo entregador',
  },
  sellerNote: '{{name}} escreveu',
  checkAddress: 'Conferir meu endereço',
  seeProducts: 'Ver produtos de {{name}}',
  endings: {
    expired: {
      title: '{{name}} não respondeu',
      message: 'Seu pedido expirou. Você não paga nada.',
    },
    cancelledByBuyer: {
      title: 'Pedido cancelado',
      message: 'Já avisamos {{name}}. Você não paga nada.',
    },
    buyer_request: {
      title: 'Cancelado como você pediu',
      message:
        '{{name}} informou que você pediu para cancelar. Se não foi isso, peça de novo ou fale com a gente.',
    },
    declined: {
      title: '{{name}} não pode atender agora',
      message: 'Seu pedido foi recusado. Você não paga nada.',
    },
    seller_unavailable: {
      title: '{{name}} não está mais disponível',
      message: 'O entregador pegou outra entrega ou ficou offline. Você não paga nada.',
    },
    seller_unresponsive: {
      title: 'Desculpe pela espera',
      message: 'Seu pedido foi cancelado porque {{name}} não chegou. Você não paga nada.',
    },
    buyer_absent: {
      title: '{{name}} não encontrou ninguém',
      message: 'Peça de novo quando alguém puder receber e deixe o celular por perto.',
    },
    address_not_found: {
      title: '{{name}} não achou o endereço',
      message: 'Confira o número e o ponto no mapa e inclua uma referência antes de pedir de novo.',
    },
    no_empty_container: {
      title: 'Faltou o vasilhame vazio',
      message:
        '{{name}} não recebeu o vazio para a troca. Deixe o seu separado ou escolha um produto com vasilhame.',
    },
    payment_failed: {
      title: 'O pagamento não deu certo',
      message: '{{name}} não conseguiu receber. Peça de novo e escolha outra forma de pagamento.',
    },
    out_of_stock: {
      title: '{{name}} ficou sem estoque',
      message: 'Outro entregador pode levar seu pedido. Você não paga nada por este.',
    },
    vehicle_problem: {
      title: '{{name}} teve um problema no veículo',
      message: 'Não deu para continuar a entrega. Você não paga nada.',
    },
    other: {
      title: '{{name}} precisou cancelar',
      message: 'Desculpe pelo imprevisto. Você não paga nada.',
    },
  },
};
