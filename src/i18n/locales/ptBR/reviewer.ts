import type { reviewer as english } from '../en/reviewer';

export const reviewer: typeof english = {
  refresh: 'Atualizar',
  verifications: {
    title: 'Cadastros',
    summary: '{{total}} na fila · mais antigos primeiro',
    emptyTitle: 'Tudo em dia',
    emptyMessage: 'Novos cadastros de entregadores aparecem aqui assim que chegam.',
  },
  unpaidBills: {
    title: 'Faturas a receber',
    summary: '{{total}} a receber · mais antigas primeiro',
    emptyTitle: 'Nada a receber',
    emptyMessage: 'As faturas fecham no dia 1º e ficam aqui até o pagamento ser confirmado.',
  },
  waiting: {
    minute: 'Há {{count}} min na fila',
    hour: 'Há {{count}} h na fila',
    day_one: 'Há {{count}} dia na fila',
    day_other: 'Há {{count}} dias na fila',
  },
  review: {
    title: 'Cadastro',
    selfie: 'Selfie',
    document: 'Documento',
    name: 'Nome',
    cpf: 'CPF',
    phone: 'Telefone',
    vehicle: 'Veículo',
    anpNumber: 'Número ANP',
    sent: 'Enviado',
    notGiven: 'Não informado',
    oneFace: 'Um rosto na foto',
    validCpf: 'Dígitos do CPF ok',
    instructions:
      'Essas checagens não comprovam a identidade. Compare o rosto, o nome e o CPF com o documento.',
    alreadyApproved: 'Cadastro já aprovado',
    alreadyApprovedMessage: 'Não há mais nada a fazer aqui.',
    alreadyRejected: 'Cadastro já recusado',
    resubmitted: 'O cadastro acabou de ser reenviado. Confira as novas fotos e os dados.',
    backToQueue: 'Voltar para a fila',
  },
  approval: {
    action: 'Aprovar',
    title: 'Aprovar {{name}}?',
    message: 'A pessoa ganha um código de indicação e já pode ficar online. Não dá para desfazer.',
    confirm: 'Aprovar cadastro',
  },
  rejection: {
    action: 'Recusar',
    title: 'O que corrigir?',
    commonReasons: 'Motivos comuns',
    reason: 'Motivo',
    placeholder: 'Escolha um motivo acima ou escreva o seu',
    hint: 'O entregador lê o motivo e pode reenviar.',
    required: 'Escolha ou escreva um motivo',
    confirm: 'Recusar cadastro',
  },
  reasons: {
    unreadableDocument: {
      label: 'Foto ilegível',
      text: 'Não conseguimos ler seu documento. Tire uma foto nítida da frente inteira, sem reflexo.',
    },
    invalidDocument: {
      label: 'Documento inválido',
      text: 'Não aceitamos esse documento. Envie a frente de um RG ou de uma CNH dentro da validade.',
    },
    differentPerson: {
      label: 'Selfie diferente',
      text: 'Sua selfie não confere com a foto do documento. Tire outra com o rosto descoberto.',
    },
    differentData: {
      label: 'Dados diferentes',
      text: 'O nome ou o CPF informado não confere com o documento. Revise os dois e envie de novo.',
    },
  },
  decided: {
    approved: 'Cadastro aprovado. {{name}} já pode ficar online.',
    rejected: 'Cadastro recusado. Enviamos o motivo para {{name}}.',
  },
  payment: {
    title: 'Confirmar pagamento',
    seller: 'Entregador',
    txid: 'txid',
    reference: 'ID da transação',
    hint: 'Copie do extrato do banco. Não dá para desfazer a confirmação.',
    repeatedReference: 'Este ID é de um pagamento anterior desta fatura.',
    confirm: 'Marcar como paga',
    confirmed: 'Pagamento confirmado. Avisamos o entregador.',
  },
};
