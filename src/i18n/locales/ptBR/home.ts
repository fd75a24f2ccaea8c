import type { home as english } from '../en/home';

export const home: typeof english = {
  address: {
    deliverTo: 'Entregar em {{label}}',
    choose: 'Escolher endereço',
    hint: 'Troca o endereço de entrega',
  },
  codeField: 'Digitar código do entregador',
  firstAddress: {
    title: 'Onde vamos entregar, {{name}}?',
    message: 'Cadastre seu endereço para ver os entregadores por perto, com preços e avaliações.',
    action: 'Cadastrar endereço',
  },
  map: {
    label: 'Mapa da área de busca',
    sellerPin: 'Marcador de {{name}}',
    expand: 'Ampliar o mapa',
    collapse: 'Reduzir o mapa',
  },
  radius: { within: 'Até', label: 'Raio de busca' },
  listLabel: 'Entregadores por perto',
  searching: 'Buscando…',
  sellerCount_one: '1 por perto',
  sellerCount_other: '{{count}} por perto',
  size: {
    label: 'Tamanho do botijão',
    any: 'Todos',
    uses: {
      '13 kg': 'P13, o botijão comum de cozinha',
      '5 kg': 'P5, para camping e fogareiros',
      '8 kg': 'P8, para quem cozinha pouco',
      '20 kg': 'P20, para empilhadeiras',
      '45 kg': 'P45, para condomínios e restaurantes',
    },
  },
  sort: {
    label: 'Ordenar por',
    nearest: 'Distância',
    cheapest: 'Preço',
    bestRated: 'Avaliação',
  },
  empty: {
    title: 'Ninguém por perto agora',
    message: 'Nenhum entregador em até {{radiusKm}}\u00A0km. A lista se atualiza sozinha.',
  },
  unavailable: {
    allBusy: 'Todos estão fazendo entregas',
    noGas: 'Sem gás disponível agora',
    noGasOfSize: 'Sem gás de {{size}} disponível',
    message: 'A lista se atualiza sozinha.',
  },
  refreshFailed: 'Lista sem atualizar desde {{time}}.',
  activeOrder: {
    title: 'Aguardando {{name}}',
    title_accepted: '{{name}} aceitou o pedido',
    title_on_the_way: '{{name}} está a caminho',
    several: '{{orderCount}} pedidos em andamento',
    estimate: 'Cerca de {{minutes}} min',
    action: 'Ver',
  },
};
