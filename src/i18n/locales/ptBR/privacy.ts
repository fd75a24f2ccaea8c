import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Seus dados',
  summary: 'O que guardamos e por quê',
  message: 'O app não tem anúncios nem rastreadores de publicidade.',
  buyerContact: {
    title: 'Nome e telefone',
    message:
      'Para o entregador falar com você. Ele só vê depois de aceitar o pedido e até o fim da entrega.',
  },
  addresses: {
    title: 'Endereços',
    message:
      'Para achar entregadores por perto. O endereço completo só aparece para o entregador durante a entrega. Não rastreamos sua localização.',
  },
  orders: {
    title: 'Pedidos e fotos de entrega',
    message:
      'Para o seu histórico e a fatura do entregador. Só vocês dois veem a foto. Não guardamos dados de cartão nem de banco.',
  },
  ratings: {
    title: 'Avaliações',
    message: 'Suas estrelas e comentários são públicos, sem o seu nome.',
  },
  sellerProfile: {
    title: 'Perfil e telefone',
    message:
      'Os clientes veem seu nome, veículo, placa, nota e catálogo. O telefone aparece para o cliente durante a entrega e por mais 24 horas.',
  },
  identity: {
    title: 'CPF, selfie e documento',
    message:
      'Para confirmar quem você é, junto com o número da ANP, se informado. Nossa equipe de análise vê; os clientes, nunca.',
  },
  position: {
    title: 'Localização',
    message:
      'Quando você está online, os clientes veem sua posição aproximada. Só o cliente da entrega vê o trajeto exato, que apagamos 30 dias após o pedido.',
  },
  sales: {
    title: 'Pedidos, fotos e faturas',
    message: 'Para o seu histórico e a fatura mensal. Só você e o cliente veem a foto da entrega.',
  },
  reviews: {
    title: 'Nome, telefone e análises',
    message: 'Cada cadastro registra quem analisou e quando. O entregador não vê quem foi.',
  },
  signIn: {
    title: 'E-mail, senha e chaves de acesso',
    message:
      'Para você entrar. A senha é guardada de um jeito que ninguém consegue ler, e seu endereço IP só serve para limitar tentativas repetidas.',
  },
  deletion: 'Você pode pedir a exclusão em Conta, na opção "Excluir meus dados".',
};
