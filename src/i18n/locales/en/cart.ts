export const cart = {
  title: 'Your cart',
  from: 'From {{name}}',
  addMore: 'Add more',
  subtotal: 'Subtotal, delivery included',
  keep: 'Keep my cart',
  empty: {
    title: 'Your cart is empty',
    message: "Open a driver's store to put gas and water in one order.",
    action: 'Find a driver',
  },
  clear: {
    action: 'Clear',
    title: 'Clear your cart?',
    message: 'Every item from {{name}} will be removed.',
    confirm: 'Clear cart',
  },
  replace: {
    title: 'Start a new cart?',
    otherSeller:
      'A cart holds items from one driver. Clear the items from {{currentName}} to order from {{newName}}.',
    sameSeller: 'The items now in your cart will be replaced by those of this order.',
    confirm: 'Clear cart and add',
  },
};
