import type { referral as english } from '../en/referral';

export const referral: typeof english = {
  title: 'Código do entregador',
  heading: 'Compre de quem você confia',
  message: 'O código abre a loja do seu entregador, mesmo fora do raio de busca.',
  codeLabel: 'Código de seis caracteres',
  format: '6 caracteres: letras e números de 2 a 9',
  searching: 'Procurando seu entregador…',
  waitingForConnection: 'Vamos conferir o código assim que a conexão voltar.',
  paste: 'Colar código ou link',
  nothingToPaste: 'Não achamos um código no texto copiado.',
  notFound: {
    title: 'Código não encontrado',
    message: 'Confira o que digitou ou peça o código de novo.',
  },
  sellerOffline: {
    message: 'O código está certo, mas esse entregador não está atendendo agora.',
    action: 'Ver entregadores por perto',
  },
  buyersOnly: 'O link de um entregador só abre em conta de cliente.',
};
