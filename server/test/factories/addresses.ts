export const ADDRESS = {
  label: 'Casa',
  street: 'Rua Felipe Camarão',
  number: '410',
  district: 'Bom Fim',
  city: 'Porto Alegre',
  state: 'RS',
  lat: -30.0335,
  lng: -51.2105,
};

export function postAddress(buyer, fields = {}) {
  return buyer.client.post('/addresses').send({ ...ADDRESS, ...fields });
}

export function patchAddress(buyer, address, fields) {
  return buyer.client.patch(`/addresses/${address.id}`).send(fields);
}

export async function listAddresses(buyer) {
  return (await buyer.client.get('/addresses').expect(200)).body.items;
}
