import type { gasSafety as english } from '../en/gasSafety';

export const gasSafety: typeof english = {
  title: 'Segurança com o gás',
  summary: 'O que fazer se sentir cheiro de gás',
  heading: 'Cheiro de gás? Aja rápido',
  message: 'Se houver fogo ou vazamento forte, saia antes de tudo.',
  call: 'Bombeiros: ligar 193',
  avoidSparks: {
    title: 'Nada de chama ou faísca',
    message: 'Não fume, não mexa em interruptores ou tomadas nem use o celular perto do vazamento.',
  },
  closeValve: {
    title: 'Feche o registro',
    message: 'Feche o registro do botijão e os botões do fogão.',
  },
  ventilate: {
    title: 'Abra portas e janelas',
    message: 'O gás se acumula perto do chão. Não ligue ventilador nem exaustor.',
  },
  leave: {
    title: 'Tire todos do local',
    message: 'Use a escada, não o elevador. Ligue 193 do lado de fora.',
  },
  prevention: 'Para evitar vazamentos',
  checkSeal: {
    title: 'Confira na entrega',
    message: 'Recuse botijão amassado, enferrujado ou com o lacre violado.',
  },
  testWithSoap: {
    title: 'Teste com sabão, nunca com fogo',
    message: 'Aperte o regulador só com a mão e passe espuma. Se fizer bolhas, está vazando.',
  },
  replaceHose: {
    title: 'Troque mangueira e regulador',
    message: 'Os dois precisam do selo do Inmetro e valem por 5 anos. Confira a data gravada.',
  },
  storeUpright: {
    title: 'Deixe em pé, em local arejado',
    message:
      'Nunca deite o botijão nem guarde em armário fechado ou perto de ralos, tomadas ou calor.',
  },
};
