import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  greeting: {
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  availability: {
    toggle: 'Online',
    online: 'Você está online',
    offline: 'Você está offline',
    hints: {
      waiting: 'Aguardando pedidos',
      delivering: 'Novos pedidos após a entrega',
      unlisted: 'Os clientes não veem você',
      ready: 'Fique online para vender',
      blocked: 'Há uma pendência',
      disconnected: 'Aguardando a internet',
    },
  },
  blockers: {
    draft: {
      title: 'Termine seu cadastro',
      message: 'Envie seus dados, uma selfie e um documento para começar a vender.',
      action: 'Terminar cadastro',
    },
    pending_review: {
      title: 'Seu cadastro está em análise',
      message: 'Você poderá ficar online assim que ele for aprovado.',
      action: 'Acompanhar análise',
    },
    rejected: {
      title: 'Seu cadastro precisa de ajuste',
      message: 'Veja o que deu errado e envie de novo.',
      action: 'Corrigir cadastro',
    },
    overdueBill: {
      title: 'Sua fatura está em atraso',
      message: 'Pague com PIX para voltar a vender.',
      action: 'Pagar fatura',
    },
    locationNotGranted: {
      title: 'Compartilhe sua localização',
      message: 'Ela mostra você aos clientes por perto, só enquanto estiver online ou em entrega.',
      action: 'Permitir localização',
    },
    locationBlocked: {
      title: 'O Botijá está sem localização',
      message: 'Permita nas configurações do celular para os clientes encontrarem você.',
      action: 'Abrir configurações',
    },
  },
  locationFailed: 'Não achamos sua localização. Ligue o GPS e tente de novo.',
  locationNotice: {
    title: 'O Botijá está usando sua localização',
    body: 'Só enquanto você estiver online ou em entrega.',
  },
  noSignal: {
    title: 'Sem sinal de GPS',
    message: 'Ligue o GPS e permita a localização precisa para não sumir da lista.',
  },
  notificationDialog: {
    title: 'Não perca nenhum pedido',
    message: 'Permita as notificações e o celular toca a cada pedido novo, mesmo no bolso.',
    action: 'Permitir notificações',
  },
  silentOffers: {
    title: 'Pedidos sem aviso sonoro',
    message: 'Sem notificações, você só ouve um pedido com o Botijá na tela.',
    action: 'Ativar notificações',
  },
  activeDelivery: { title: 'Entrega em andamento', action: 'Abrir' },
  summary: {
    title: 'Vendas de hoje',
    deliveries: 'Entregas',
    units: 'Unidades',
    rating: 'Nota',
    loadFailed: 'As vendas de hoje não carregaram.',
  },
  stock: {
    emptyCatalog: {
      title: 'Cadastre seu primeiro item',
      hint: 'Os clientes pedem pelo seu catálogo',
    },
    nothingOnSale: { title: 'Nada à venda', hint: 'Ative um item ou atualize o estoque' },
    low_zero: 'Esgotou: {{name}}',
    low_one: 'Só resta 1: {{name}}',
    low_other: 'Só restam {{count}}: {{name}}',
    lowHint: 'Atualize seu estoque',
  },
  referral: {
    title: 'Seu código',
    hint: 'Leva o cliente direto até você',
    share: 'Compartilhar seu código',
  },
  latestDeliveries: {
    title: 'Últimas entregas',
    seeAll: 'Ver todas',
    empty: { title: 'Nenhuma entrega ainda', hint: 'Os pedidos que você entregar aparecem aqui' },
    loadFailed: 'Suas entregas não carregaram.',
  },
};
