import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './addresses.js';
import { addressInputSchema, addressSchema, addressUpdateSchema } from './schemas.js';

export const addressRoutes = [
  defineRoute({
    method: 'get',
    path: '/addresses',
    summary: 'List saved addresses: the default, then the newest',
    roles: ['buyer'],
    response: createListSchema(addressSchema),
    handler: async (dependencies, { user }) => ({
      items: await listAddresses(dependencies, user.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/addresses',
    summary: 'Save an address; the first one becomes the default',
    roles: ['buyer'],
    input: { body: addressInputSchema },
    response: addressSchema,
    errorCodes: ['ADDRESS_LIMIT_REACHED'],
    handler: (dependencies, { user, body }) => createAddress(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/addresses/:id',
    summary: 'Change the given fields of an address',
    roles: ['buyer'],
    input: { params: idParamsSchema, body: addressUpdateSchema },
    response: addressSchema,
    handler: (dependencies, { user, params, body }) =>
      updateAddress(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/addresses/:id',
    summary: 'Delete an address; deleting the default promotes the newest one',
    roles: ['buyer'],
    input: { params: idParamsSchema },
    handler: (dependencies, { user, params }) => deleteAddress(dependencies, user.id, params.id),
  }),
];
