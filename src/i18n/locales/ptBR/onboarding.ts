import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: 'Etapa {{step}} de {{total}}',
  details: {
    title: 'Seus dados',
    introduction:
      'Verificamos todo entregador antes da primeira venda. Tenha o RG ou a CNH em mãos.',
    nameHint: 'Como no documento. Não dá para mudar depois.',
    cpf: 'CPF',
    invalidCpf: 'CPF inválido. Confira os 11 dígitos.',
    phone: 'Telefone',
    vehicle: 'Veículo',
    plate: 'Placa (opcional)',
    plateHint: 'O cliente vê a placa e sabe que é você.',
    invalidPlate: 'Digite uma placa como ABC1D23 ou ABC-1234',
    anpNumber: 'Número ANP (opcional)',
    anpNumberHint: 'A autorização da revenda de gás para a qual você entrega.',
  },
  selfie: {
    title: 'Sua selfie',
    permission:
      'Nossa equipe compara a selfie com o seu documento. Os clientes nunca veem essa foto.',
    instruction: 'Encaixe o rosto na moldura',
    advice: 'Só o seu rosto, com boa luz e sem capacete.',
    checking: 'Conferindo a foto',
    checkAgain: 'Conferir a foto de novo',
    passed: 'Achamos seu rosto. Tudo certo.',
  },
  document: {
    title: 'Documento',
    permission: 'Fotografe a frente do seu RG ou da sua CNH, ou escolha uma foto da galeria.',
    instruction: 'A frente do RG ou da CNH',
    advice: 'O lado da foto, sem reflexo.',
    usePhoto: 'Usar esta foto',
  },
  terms: {
    title: 'Antes de enviar',
    privacyTitle: 'Suas fotos ficam em sigilo',
    privacyMessage: 'Só a equipe de análise vê sua selfie, seu documento e seu CPF.',
    submit: 'Concordar e enviar',
  },
  status: {
    title: 'Seu cadastro',
    reason: 'O que corrigir',
    draft: {
      title: 'Comece a vender no Botijá',
      message: 'O cliente abre a porta para você, por isso confirmamos sua identidade antes.',
      checklistTitle: 'Três etapas rápidas',
      action: 'Começar cadastro',
    },
    pending_review: {
      title: 'Em análise',
      message: 'Avisamos assim que tiver resposta. Enquanto isso, deixe seu catálogo pronto.',
      checklistTitle: 'Andamento',
    },
    approved: {
      title: 'Cadastro aprovado!',
      message: 'Boas-vindas ao Botijá. É só ficar online para receber pedidos da vizinhança.',
      checklistTitle: 'Próximos passos',
    },
    rejected: {
      title: 'Ainda não deu para aprovar',
      message: 'Corrija e a gente analisa de novo.',
      checklistTitle: 'Para reenviar',
      action: 'Corrigir e reenviar',
    },
    openTab: { Catalog: 'Montar meu catálogo', Today: 'Ir para o meu painel' },
  },
  checklist: {
    enterDetails: { title: 'Preencha seus dados', message: 'Nome, CPF, telefone e veículo' },
    checkDetails: { title: 'Confira seus dados', message: 'Eles já vêm preenchidos' },
    takeSelfie: { title: 'Tire uma selfie', message: 'Com boa luz e sem capacete' },
    photographDocument: { title: 'Fotografe seu documento', message: 'A frente do RG ou da CNH' },
    detailsSent: { title: 'Dados recebidos', message: 'Nome, CPF, telefone e veículo' },
    photosSent: { title: 'Fotos recebidas', message: 'Selfie e documento' },
    awaitReview: { title: 'Análise da nossa equipe', message: 'Em andamento' },
    startSelling: { title: 'Comece a vender', message: 'Assim que sair a aprovação' },
    addItems: { title: 'Cadastre o que você vende', message: 'Gás e água, com preço e estoque' },
    goOnline: { title: 'Fique online', message: 'Os pedidos tocam no seu celular' },
  },
};
