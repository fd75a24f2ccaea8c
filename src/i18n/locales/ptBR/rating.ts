import type { rating as english } from '../en/rating';

export const rating: typeof english = {
  title: 'Como foi com {{name}}?',
  deliveryDuration: 'Entregue em {{minutes}} min',
  skip: 'Pular',
  yourRating: 'Sua avaliação',
  stars_one: '1 estrela',
  stars_other: '{{count}} estrelas',
  prompt: 'Toque nas estrelas para avaliar',
  verdicts: { 1: 'Muito ruim', 2: 'Ruim', 3: 'Razoável', 4: 'Muito bom', 5: 'Excelente' },
  comment: 'Comentário (opcional)',
  commentPlaceholder: 'O que seus vizinhos devem saber?',
  commentIsPublic: 'O comentário é público, sem o seu nome.',
  send: 'Enviar avaliação',
  sent: 'Valeu pela avaliação!',
  alreadyRated: 'Pedido já avaliado',
  unavailable: 'Não dá para avaliar este pedido',
};
