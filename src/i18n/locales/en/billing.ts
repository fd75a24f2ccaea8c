export const billing = {
  title: 'Monthly bill',
  billName: '{{month}} bill',
  monthAndYear: '{{month}} {{year}}',
  pastBills: 'Past bills',
  calculation_zero: 'No deliveries yet, so nothing to pay',
  calculation_one: '3% of {{gross}} · {{count}} delivery',
  calculation_other: '3% of {{gross}} · {{count}} deliveries',
  partialPayment: '{{paid}} of {{fee}} already paid',
  runningFee: { title: '{{month}} so far', closes: 'Closes on', due: 'Due on' },
  statuses: { open: 'Open', closed: 'To pay', overdue: 'Overdue', paid: 'Paid' },
  statusDates: {
    open: 'Due {{date}}',
    closed: 'Due {{date}}',
    overdue: 'Was due {{date}}',
    paid: 'Paid {{date}}',
  },
  blocked: {
    title: "You can't go online",
    message: 'Your {{month}} bill is overdue.',
    action: 'Pay {{amount}} now',
  },
  terms: {
    title: 'How the fee works',
    fee: {
      title: 'A 3% fee on what you deliver',
      message: 'Customers pay you directly. Only delivered orders count.',
    },
    dueDate: {
      title: 'One bill a month',
      message: 'It closes on day 1 and is due on day 10. You pay it with PIX.',
    },
    overdueBlock: {
      title: 'Overdue from day 16',
      message: "With an overdue bill you can't go online until it is paid.",
    },
  },
  pix: {
    open: 'Pay with PIX',
    title: 'Pay {{amount}} with PIX',
    qrCode: 'PIX QR code',
    copy: 'Copy PIX code',
    copied: "Code copied. Paste it in your bank's app.",
    hint: "Paste it in your bank's app. We'll tell you as soon as the payment is confirmed.",
  },
  receipt: {
    title: 'Bill paid',
    deliveries: 'Deliveries',
    gross: 'Total sold',
    fee: '3% fee',
    reference: 'Reference: {{paymentRef}}',
    done: 'Done',
  },
};
