import type { account as english } from '../en/account';

export const account: typeof english = {
  addresses: {
    title: 'Endereços',
    saved_zero: 'Nenhum salvo ainda',
    saved_one: '{{count}} salvo',
    saved_other: '{{count}} salvos',
  },
  verification: {
    draft: 'Ainda não enviado',
    pending_review: 'Em análise',
    approved: 'Aprovado',
    rejected: 'Precisa de correção',
  },
  language: {
    title: 'Idioma',
    system: 'Igual ao do celular',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  profile: {
    title: 'Editar perfil',
    saved: 'Perfil salvo',
    lockedNameHint: 'É o nome do documento enviado, por isso não pode mudar.',
    emailHint: 'É o seu login e não pode ser alterado.',
    phoneHints: {
      buyer: 'O entregador só vê durante a sua entrega.',
      seller: 'É por ele que o cliente fala com você sobre a entrega.',
      reviewer: 'Clientes e entregadores não veem este número.',
    },
  },
  signInMethods: {
    title: 'Senha e chaves de acesso',
  },
  password: {
    change: {
      title: 'Alterar senha',
      summary: 'Desconecta os outros celulares',
    },
    create: {
      title: 'Criar senha',
      summary: 'Mais uma forma de entrar',
    },
    heading: 'Use uma senha só para o Botijá',
    message: 'Vamos desconectar seus outros celulares.',
    current: 'Senha atual',
    currentHint: 'Esqueceu? Saia da conta e toque em "Esqueci a senha".',
    save: 'Salvar senha',
    saved: 'Senha salva',
  },
  passkeys: {
    title: 'Chaves de acesso',
    empty: 'Nenhuma chave ainda',
    explanation:
      'Com a chave de acesso, você entra com a digital, o rosto ou o bloqueio de tela. Nada disso sai do seu celular.',
    onlyMethod:
      'Esta chave é sua única forma de entrar. Para removê-la, crie antes uma senha ou outra chave.',
    add: 'Criar chave de acesso',
    added: 'Chave de acesso criada',
    created: 'Criada em {{date}}',
    lastUsed: 'Usada em {{date}}',
    neverUsed: 'Ainda não usada',
    remove: {
      label: 'Remover a chave criada em {{date}}',
      title: 'Remover esta chave?',
      message:
        'Ela deixa de funcionar para entrar. Depois, você pode apagá-la do gerenciador de senhas.',
      confirm: 'Remover chave',
    },
  },
  about: {
    title: 'Sobre o Botijá',
    version: 'Versão {{version}}',
    credits: 'Créditos',
    geoNames: {
      title: 'GeoNames',
      message: 'Dados de cidades, adaptados sob a licença CC BY 4.0',
    },
    ibge: {
      title: 'IBGE',
      message: 'Nomes de municípios e, onde houver, endereços do CNEFE',
    },
    poppins: {
      title: 'Poppins',
      message: 'Fonte, licença SIL Open Font',
    },
    ionicons: {
      title: 'Ionicons',
      message: 'Ícones, licença MIT',
    },
  },
  signOut: {
    action: 'Sair',
    title: 'Sair do Botijá?',
    message: 'Sua conta continua como está. O que está salvo neste celular é apagado.',
    sellerMessage: 'Você fica offline e deixa de receber pedidos.',
    unsentProof:
      'Uma foto de entrega ainda não foi enviada. Se sair, ela é apagada e o pedido continua aberto.',
    activeDelivery: 'Você tem uma entrega em andamento. O cliente deixa de ver onde você está.',
  },
  deletion: {
    title: 'Excluir meus dados',
    heading: 'Você tem 14 dias para desistir',
    message: 'Entre de novo nesse prazo para manter a conta.',
    now: {
      title: 'Na hora',
      message: 'Sua conta é desconectada de todos os celulares.',
      sellerMessage: 'Você fica offline e sua conta é desconectada de todos os celulares.',
    },
    erased: {
      title: 'Apagado após 14 dias',
      buyer:
        'Nome, e-mail, telefone, endereços, fotos de entrega, comentários, senha e chaves de acesso.',
      seller:
        'Nome, e-mail, telefone, selfie, documento, placa, catálogo, localizações, fotos de entrega, senha e chaves de acesso.',
      reviewer: 'Nome, e-mail, telefone, senha e chaves de acesso.',
    },
    kept: {
      title: 'Mantido sem o seu nome',
      buyer:
        'Itens, valor, bairro e estrelas de cada pedido, para a fatura e a nota do entregador.',
      seller:
        'Valores dos pedidos, estrelas e faturas. O CPF só fica enquanto houver fatura em aberto.',
      reviewer: 'As decisões que você tomou sobre cadastros e faturas.',
    },
    action: 'Pedir a exclusão',
    dialog: {
      title: 'Excluir seus dados?',
      message: 'Você sai da conta agora. Depois de 14 dias, não dá mais para desfazer.',
    },
    requested: 'Exclusão solicitada. Você tem 14 dias para desistir.',
    pending: {
      title: 'Quer manter sua conta?',
      message:
        'Como você pediu, vamos apagar seus dados em {{date}}. Se você sair, a exclusão continua agendada.',
      keep: 'Manter minha conta',
    },
  },
};
