import type { delivery as english } from '../en/delivery';

export const delivery: typeof english = {
  pickUp: 'Saí para entrega',
  pickedUp: 'O cliente já sabe que você está a caminho',
  deliver: 'Entreguei',
  backToToday: 'Voltar ao início',
  collect: { pix: 'Cobrar no PIX', cash: 'Cobrar em dinheiro', card: 'Cobrar no cartão' },
  changeFor: 'Troco para {{amount}}',
  emptyContainers_one: 'Recolher 1 vasilhame vazio',
  emptyContainers_other: 'Recolher {{count}} vasilhames vazios',
  route: {
    action: 'Rota',
    title: 'Abrir a rota',
    target: 'Navegar até',
    pin: 'Ponto no mapa',
    address: 'Endereço',
  },
  backgroundLocation: {
    title: 'Continue no mapa',
    message:
      'O Botijá mostra sua localização ao cliente durante a entrega, mesmo com a tela apagada ou outro app aberto. Para isso, permita a localização o tempo todo.',
  },
  locationOff: {
    title: 'Localização desativada',
    message: 'O cliente não consegue ver você no mapa.',
    allow: 'Permitir localização',
  },
  problem: {
    action: 'Problema?',
    title: 'Tente ligar antes',
    message: 'Uma ligação resolve quase tudo: número errado, campainha quebrada, atraso.',
    call: 'Ligar para {{name}}',
    cancel: 'Não consigo entregar',
  },
  cancel: {
    title: 'Cancelar entrega',
    question: 'O que aconteceu?',
    consequence: 'O cliente vê o motivo, e os itens voltam para o seu estoque.',
    note: 'Conte ao cliente o que aconteceu',
    confirm: 'Cancelar esta entrega',
  },
  cancelReasons: {
    buyer_request: 'O cliente pediu para cancelar',
    declined: 'Você recusou',
    seller_unavailable: 'Você estava indisponível',
    seller_unresponsive: 'O cliente cancelou pela demora',
    buyer_absent: 'Ninguém no endereço',
    address_not_found: 'Endereço não encontrado',
    no_empty_container: 'Cliente sem vasilhame vazio',
    payment_failed: 'O pagamento não deu certo',
    out_of_stock: 'Sem estoque',
    vehicle_problem: 'Problema no veículo',
    other: 'Outro motivo',
  },
  proof: {
    title: 'Foto da entrega',
    permission:
      'Uma foto do pedido na porta comprova que você entregou. Só você e o cliente podem ver.',
    required: 'Tire uma foto para concluir',
    hint: 'Mostre o pedido na porta, sem ninguém na imagem.',
    paymentReceived: {
      pix: 'Recebi {{amount}} no PIX',
      cash: 'Recebi {{amount}} em dinheiro',
      card: 'Recebi {{amount}} no cartão',
    },
    confirm: 'Confirmar entrega',
  },
  upload: {
    sending: { title: 'Enviando a foto', message: 'É só um instante.' },
    waiting: {
      title: 'Foto salva no seu celular',
      message: 'Vamos enviar assim que houver conexão. Depois disso você volta a receber pedidos.',
    },
    sendNow: 'Enviar agora',
    sendingNow: 'Enviando',
  },
  completed: { title: 'Entrega concluída', message: 'Mais {{amount}} nas suas vendas.' },
  cancelled: { title: 'Entrega cancelada', message: 'Os itens voltaram para o seu estoque.' },
};
