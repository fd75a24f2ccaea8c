export function buildUser(fields = {}) {
  return {
    id: 'buyer-1',
    authId: 'auth-1',
    role: 'buyer',
    email: 'ana@example.com',
    name: 'Ana Souza',
    phone: '51998765432',
    themePref: 'system',
    locale: 'en',
    hasPassword: true,
    createdAt: '2027-01-01T12:00:00.000Z',
    deletionRequestedAt: null,
    ...fields,
  };
}

export function buildSellerUser(fields = {}) {
  return buildUser({ id: 'seller-1', role: 'seller', name: 'Carlos Lima', ...fields });
}

export function buildSession(user = buildUser()) {
  return { token: `token-of-${user.id}`, expiresAt: '2100-01-01T00:00:00.000Z', user };
}

export function buildAddress(fields = {}) {
  return {
    id: 'address-1',
    userId: 'buyer-1',
    label: 'Home',
    street: 'Rua Felipe Camarão',
    number: '410',
    complement: null,
    district: 'Bom Fim',
    city: 'Porto Alegre',
    state: 'RS',
    deliveryInstructions: null,
    lat: -30.0335,
    lng: -51.2105,
    isDefault: true,
    ...fields,
  };
}

export function buildCatalogItem(fields = {}) {
  return {
    id: 'item-1',
    sellerId: 'seller-1',
    category: 'gas',
    name: 'Cooking gas',
    sizeLabel: '13 kg',
    isRefill: true,
    priceCents: 11_500,
    stock: 5,
    active: true,
    version: 1,
    ...fields,
  };
}

const SELLER = {
  id: 'seller-1',
  name: 'Carlos Lima',
  vehicle: 'motorcycle',
  ratingAvg: 4.9,
  ratingCount: 212,
};

export function buildNearbySeller(fields = {}) {
  return {
    ...SELLER,
    distanceKm: 0.8,
    etaMinutes: 8,
    lat: -30.03,
    lng: -51.217,
    isBusy: false,
    lowestGasItem: buildCatalogItem(),
    ...fields,
  };
}

export function buildSellerDetail(fields = {}) {
  return buildNearbySeller({
    isOnline: true,
    referralCode: 'K7MQ4X',
    vehiclePlate: 'IZX4B21',
    catalog: [buildCatalogItem()],
    ...fields,
  });
}

export function buildSellerProfile(fields = {}) {
  return {
    userId: 'seller-1',
    cpf: '12345678909',
    vehicle: 'motorcycle',
    vehiclePlate: null,
    anpAuthorizationNumber: null,
    referralCode: 'K7MQ4X',
    verification: 'approved',
    rejectReason: null,
    online: false,
    lastLat: null,
    lastLng: null,
    lastSeenAt: null,
    ratingAvg: 4.9,
    ratingCount: 212,
    billingBlocked: false,
    ...fields,
  };
}

/** A pending order, placed now, as its buyer sees it. */
export function buildOrder(fields = {}) {
  const now = new Date();
  const { id, name, category, sizeLabel, isRefill, priceCents } = buildCatalogItem();
  return {
    id: 'order-1',
    buyerId: 'buyer-1',
    sellerId: 'seller-1',
    status: 'pending',
    version: 1,
    idempotencyKey: 'key-1',
    seller: { ...SELLER, phone: null, vehiclePlate: 'IZX4B21' },
    buyer: null,
    addressSnapshot: buildAddress(),
    distanceKm: 0.8,
    items: [
      {
        catalogItemId: id,
        name,
        category,
        sizeLabel,
        isRefill,
        unitPriceCents: priceCents,
        qty: 1,
      },
    ],
    subtotalCents: priceCents,
    paymentMethod: 'pix',
    changeForCents: null,
    paymentReceived: false,
    createdAt: now.toISOString(),
    expiresAt: new Date(now.getTime() + 60_000).toISOString(),
    acceptedAt: null,
    pickedUpAt: null,
    deliveredAt: null,
    endedAt: null,
    cancelledBy: null,
    cancelReason: null,
    cancelNote: null,
    proofPath: null,
    lastPing: null,
    rating: null,
    canRate: false,
    serverTime: now.toISOString(),
    ...fields,
  };
}

export function buildNotification(fields = {}) {
  return {
    id: 'notification-1',
    userId: 'buyer-1',
    type: 'order_update',
    kind: 'order_accepted',
    title: 'Order accepted',
    body: 'Carlos accepted your order of R$115.00.',
    refId: 'order-1',
    read: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** A known house number. */
export function buildGeocodingResult(fields = {}) {
  return {
    street: 'Rua General Lima e Silva',
    number: '740',
    district: 'Cidade Baixa',
    city: 'Porto Alegre',
    state: 'RS',
    lat: -30.0392,
    lng: -51.2221,
    precision: 'house',
    distanceKm: null,
    matchedWords: [],
    ...fields,
  };
}

export function buildPingResponse(fields = {}) {
  return { online: true, activeOrderId: null, orderPing: null, pendingOffers: [], ...fields };
}

export function buildBill(fields = {}) {
  return {
    id: 'bill-1',
    sellerId: 'seller-1',
    period: '2026-12',
    deliveredOrders: 16,
    grossCents: 200_000,
    feeCents: 6000,
    paidCents: 0,
    status: 'closed',
    dueDate: '2027-01-10',
    paymentRef: null,
    paidAt: null,
    ...fields,
  };
}
