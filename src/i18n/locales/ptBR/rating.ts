import type { rating as english } from '../en/rating';

export const rating: typeof english = {
  title: 'Como foi com {{name}}?',
  deliveryDuration: 'Entregue em {{minutes}} min',
  skip: 'Pular',
  yourRating: 'Sua avaliação',
  stars_one: '1 estrela',
  stars_other: '{{count}} estrelas',
  givenStars_one: 'Você deu 1 estrela',
  givenStars_other: 'Você deu {{count}} estrelas',
  prompt: 'Toque nas estrelas para avaliar',
  verdicts: {
    veryPoor: 'Muito ruim',
    poor: 'Ruim',
    okay: 'Razoável',
    veryGood: 'Muito bom',
    excellent: 'Excelente',
  },
  comment: 'Comentário (opcional)',
  commentPlaceholder: 'O que seus vizinhos devem saber?',
  commentIsPublic: 'Fica público, sem o seu nome.',
  send: 'Enviar avaliação',
  sent: 'Valeu pela avaliação!',
  unavailable: 'Não dá para avaliar este pedido',
};
