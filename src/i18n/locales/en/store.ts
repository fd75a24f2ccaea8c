export const store = {
  share: "Share this driver's code",
  shareMessage: 'Order gas and water from {{name}} on Botijá with the code {{code}}: {{url}}',
  reviews: 'Reviews',
  offline: 'Offline',
  add: 'Add {{name}}',
  addAnother: 'Add {{name}}, {{qty}} in the cart',
  inStock: 'In stock',
  lowStock: '{{stock}} left',
  outOfStock: 'Out of stock',
  viewCart_one: 'View cart · {{count}} item',
  viewCart_other: 'View cart · {{count}} items',
  limits: {
    qty: 'You can order up to {{max}} of each item.',
    stock: 'Your cart already has all that is in stock.',
    lineCount: 'An order can have up to {{max}} different items.',
  },
  empty: { title: 'Nothing for sale yet', message: '{{name}} has no products listed right now.' },
};
