export const tracking = {
  proof: 'Proof of delivery',
  unnamedSeller: 'Your driver',
  seeAllSellers: 'See all drivers',
  stepNotReached: 'not yet',
  steps: {
    pending: 'Sent',
    accepted: 'Accepted',
    on_the_way: 'On the way',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  contact: { call: 'Call', whatsApp: 'Message on WhatsApp' },
  map: {
    label: 'Delivery map',
    destination: 'Delivery address',
    seller: "Driver's position",
    recenter: 'Recenter',
  },
  paymentDue: {
    pix: 'Pay with PIX on delivery',
    cash: 'Pay in cash on delivery',
    card: 'Pay by card on delivery',
  },
  paymentWithChange: 'Cash · {{change}} in change',
  paymentMade: { pix: 'Paid with PIX', cash: 'Paid in cash', card: 'Paid by card' },
  pending: {
    title: 'Waiting for {{name}}',
    message: 'Drivers have one minute to accept',
    cancel: 'Cancel order',
    confirmTitle: 'Cancel this order?',
    confirmMessage: '{{name}} will no longer be able to accept it. You pay nothing.',
    confirm: 'Yes, cancel it',
    keepWaiting: 'Keep waiting',
  },
  accepted: {
    title: 'Order accepted',
    estimate: 'Here in about {{minutes}} min',
    message: '{{name}} accepted',
  },
  on_the_way: {
    title: 'Out for delivery',
    estimate: 'About {{minutes}} min away',
    message: '{{name}} is on the way',
  },
  arriving: 'Arriving now',
  live: 'Live',
  delayed: {
    title: 'Location delayed',
    message: 'Last position received at {{time}}.',
  },
  overdue: {
    title: 'This is taking too long',
    message: 'Try calling {{name}}. If nobody answers, you can cancel.',
    question: 'Did your order arrive?',
    explanation:
      '{{name}} may have delivered it without a signal. If nothing came, cancel and pick another driver. You pay nothing.',
    arrived: 'Yes, it arrived',
    arrivedReply: 'Great! It will show as delivered once {{name}} confirms it.',
    cancel: 'No, cancel the order',
  },
  delivered: {
    title: 'Your order has arrived',
    message: 'Delivered by {{name}} in {{minutes}} min',
    rate: 'Rate {{name}}',
    done: 'Done',
  },
  cancelReasons: {
    buyer_request: 'Cancelled at your request',
    declined: 'The driver declined',
    seller_unavailable: 'The driver was unavailable',
    seller_unresponsive: "The driver didn't arrive",
    buyer_absent: 'Nobody was at the address',
    address_not_found: "The driver couldn't find the address",
    no_empty_container: 'No empty container to hand in',
    payment_failed: "The payment didn't go through",
    out_of_stock: 'The driver ran out of stock',
    vehicle_problem: 'The driver had a vehicle problem',
    other: 'Cancelled by the driver',
  },
  sellerNote: '{{name}} wrote',
  checkAddress: 'Check my address',
  seeProducts: 'See products from {{name}}',
  endings: {
    expired: { title: "{{name}} didn't answer", message: 'Your order expired. You pay nothing.' },
    cancelledByBuyer: {
      title: 'Order cancelled',
      message: "We've told {{name}}. You pay nothing.",
    },
    buyer_request: {
      title: 'Cancelled at your request',
      message: "{{name}} says you asked to cancel. If you didn't, order again or talk to us.",
    },
    declined: {
      title: "{{name}} can't take this one",
      message: 'Your order was declined. You pay nothing.',
    },
    seller_unavailable: {
      title: '{{name}} is no longer available',
      message: 'This driver took another delivery or went offline. You pay nothing.',
    },
    seller_unresponsive: {
      title: 'Sorry for the wait',
      message: "Your order is cancelled because {{name}} didn't arrive. You pay nothing.",
    },
    buyer_absent: {
      title: '{{name}} found nobody there',
      message: 'Order again when someone can answer the door, and keep your phone close.',
    },
    address_not_found: {
      title: "{{name}} couldn't find you",
      message: 'Check the number and the pin, and add a landmark before you order again.',
    },
    no_empty_container: {
      title: 'A refill needs an empty one',
      message:
        '{{name}} had no empty container to collect. Have yours ready, or pick a product with a new container.',
    },
    payment_failed: {
      title: "The payment didn't go through",
      message: "{{name}} couldn't take the payment. Order again and choose another way to pay.",
    },
    out_of_stock: {
      title: '{{name}} ran out of stock',
      message: 'Another driver can bring your order. You pay nothing for this one.',
    },
    vehicle_problem: {
      title: '{{name}} had a vehicle problem',
      message: "The delivery couldn't go on. You pay nothing.",
    },
    other: { title: '{{name}} had to cancel', message: 'Sorry about that. You pay nothing.' },
  },
};
