export const en = {
  new_offer: { title: 'New order', body: 'An order of {amount} is waiting. You have one minute.' },
  offer_expired: { title: 'Missed order', body: 'An order of {amount} expired without an answer.' },
  order_accepted: { title: 'Order accepted', body: '{seller} accepted your order of {amount}.' },
  order_on_the_way: { title: 'On the way', body: '{seller} has left with your order.' },
  order_delivered: { title: 'Delivered', body: 'See the photo and rate {seller}.' },
  order_expired: {
    title: 'Order expired',
    body: "{seller} didn't answer in time. Pick another driver.",
  },
  order_declined: {
    title: 'Order not accepted',
    body: "{seller} can't deliver right now. Pick another driver.",
  },
  order_cancelled_by_seller: {
    title: 'Order cancelled',
    body: "{seller} couldn't finish your delivery. Tap to see why.",
  },
  order_cancelled_by_buyer: {
    title: 'Order cancelled',
    body: 'The customer cancelled the order of {amount}.',
  },
  offline_no_signal: {
    title: "You're offline",
    body: 'We had no location from you for 30 minutes. Go online to get orders again.',
  },
  offline_missed_offers: {
    title: "You're offline",
    body: 'Three orders in a row went unanswered. Go online when you are ready.',
  },
  verification_approved: {
    title: "You're approved",
    body: 'Add your products and go online to start selling.',
  },
  verification_rejected: {
    title: 'Your registration needs a fix',
    body: 'See what to change and send it again.',
  },
  bill_closed: {
    title: 'Your {month} bill is ready',
    body: 'The fee is {amount}, due on the 10th.',
  },
  bill_due: {
    title: 'Your {month} bill is due',
    body: 'Pay {amount} with PIX by the 15th to keep getting orders.',
  },
  bill_overdue: {
    title: 'Your {month} bill is overdue',
    body: 'Pay {amount} with PIX to go online again.',
  },
  bill_paid: { title: 'Bill paid', body: 'Your {month} bill of {amount} is settled. Thank you!' },
};
