export const sellers = {
  order: 'Order',
  orderFrom: 'Order from {{name}}',
  openStoreHint: "Opens the driver's store",
  deliveryIncluded: 'delivery included',
  busy: 'On a delivery',
  noGas: 'No gas right now',
  noGasOfSize: 'No {{size}} gas right now',
  badges: { closest: 'Closest', bestPrice: 'Best price' },
  widenRadius: 'Search {{radiusKm}} km',
  alternatives: {
    title: 'Drivers free right now',
    emptyTitle: 'No other driver is free right now',
    emptyMessage: 'We keep looking within {{radiusKm}} km.',
  },
  reviews: {
    title: 'Reviews',
    count_one: '1 rating',
    count_other: '{{count}} ratings',
    stars: '{{stars}} out of 5 stars',
    source: 'Only buyers who received an order can rate.',
    newestFirst: 'Newest first',
    empty: {
      title: 'No reviews yet',
      message: 'This driver is new here. After a delivery, you can leave the first one.',
      action: 'Back to the store',
    },
  },
};
