import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  title: 'Fatura mensal',
  billName: 'Fatura de {{month}}',
  monthAndYear: '{{month}} de {{year}}',
  pastBills: 'Faturas anteriores',
  calculation_zero: 'Sem entregas, nada a pagar',
  calculation_one: '3% de {{gross}} · {{count}} entrega',
  calculation_other: '3% de {{gross}} · {{count}} entregas',
  partialPayment: 'Já pago: {{paid}} de {{fee}}',
  runningFee: { title: '{{month}} até agora', closes: 'Fecha em', due: 'Vence em' },
  statuses: { open: 'Aberta', closed: 'A pagar', overdue: 'Atrasada', paid: 'Paga' },
  statusDates: {
    open: 'Vence em {{date}}',
    closed: 'Vence em {{date}}',
    overdue: 'Venceu em {{date}}',
    paid: 'Paga em {{date}}',
  },
  blocked: {
    title: 'Você não pode ficar online',
    message: 'A fatura de {{month}} está atrasada.',
    action: 'Pagar {{amount}} agora',
  },
  terms: {
    title: 'Como funciona a taxa',
    fee: {
      title: 'Taxa de 3% sobre as vendas',
      message: 'O cliente paga direto para você. Só contam pedidos entregues.',
    },
    dueDate: {
      title: 'Uma fatura por mês',
      message: 'Fecha no dia 1º e vence no dia 10. Você paga com PIX.',
    },
    overdueBlock: {
      title: 'Bloqueio a partir do dia 16',
      message: 'Com fatura atrasada, você só fica online depois de pagar.',
    },
  },
  pix: {
    open: 'Pagar com PIX',
    title: 'Pague {{amount}} com PIX',
    qrCode: 'QR Code do PIX',
    copy: 'Copiar código PIX',
    copied: 'Código copiado. Cole no app do seu banco.',
    hint: 'Cole o código no app do seu banco. Avisamos assim que o pagamento cair.',
  },
  receipt: {
    title: 'Fatura paga',
    deliveries: 'Entregas',
    gross: 'Total vendido',
    fee: 'Taxa de 3%',
    reference: 'ID da transação: {{paymentRef}}',
    done: 'Pronto',
  },
};
