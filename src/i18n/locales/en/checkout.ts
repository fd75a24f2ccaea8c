export const checkout = {
  placeOrder: 'Place order',
  orderAgain: 'Order again',
  seeOtherSellers: 'See other drivers',
  payment: 'Pay the driver on delivery',
  sheet: {
    title: 'Order from {{name}}',
    refill: 'Hand in your empty one',
    newContainer: 'Container included',
    gasSize: 'Cylinder size',
    addWater: 'Add water · {{price}}',
    allProducts: 'All products',
  },
  missing: {
    message: "Doesn't have {{products}}",
    gas: 'gas ({{size}})',
    water: 'water ({{size}})',
  },
  change: {
    label: 'Change for (optional)',
    placeholder: "The amount you'll hand over",
    hint: 'Leave it empty if you have the exact amount',
    exact: 'Exact amount, no change needed',
    due: '{{name}} will bring {{amount}} in change',
    tooLow: 'Enter at least the total, {{total}}',
    tooHigh: 'That is too much to give change for. Check the amount.',
  },
  lineChanges: {
    removed: 'No longer sold',
    outOfStock: 'Out of stock',
    stockShort: 'You chose {{previousQty}}, only {{stock}} in stock',
    priceChanged: 'Was {{previousPrice}}, now {{price}}',
  },
  changes: {
    titles: {
      removed: 'An item is no longer sold',
      outOfStock: 'An item has run out',
      stockShort: 'Not enough in stock',
      priceChanged: 'The price has changed',
      several: 'Your order has changed',
    },
    message: 'Nothing has been sent to {{name}} yet. Check the new total first.',
    notLoaded: "A price or the stock has changed, and we couldn't load the details.",
    previousTotal: 'Before',
    newTotal: 'New total',
    confirm: 'Order for {{total}}',
    review: 'Review order',
  },
  unavailable: {
    notFound: {
      title: 'This driver is no longer available',
      message: 'Pick another driver near you.',
    },
    offline: {
      title: '{{name}} is offline',
      message: 'Order later, or pick another driver.',
    },
    busy: {
      title: '{{name}} is on a delivery',
      message: 'Wait a little, or pick another driver.',
    },
    outOfStock: {
      title: '{{name}} is out of stock',
      message: 'Pick another product or another driver.',
    },
  },
  unconfirmed: {
    title: "We couldn't confirm your order",
    message: "Check your connection and try again. It won't be sent twice.",
  },
  secondOrder: {
    title: 'Place a second order?',
    message: 'Your {{total}} order from {{name}} is still in progress. You will pay for both.',
    confirm: 'Yes, order both',
  },
  openOrderLimit: { title: 'Too many orders at once', confirm: 'See my orders' },
};
