import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { deleteCatalogItem, saveCatalogItems } from './editCatalog.js';
import { listCatalog } from './listCatalog.js';
import { catalogInputSchema, catalogItemSchema } from './schemas.js';

const catalogSchema = createListSchema(catalogItemSchema);

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/catalog',
    summary: "List the seller's own items, active or not",
    roles: ['seller'],
    response: catalogSchema,
    handler: (dependencies, { user }) => listCatalog(dependencies, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/catalog',
    summary: 'Create the items without an id, update those with one, and list the catalog',
    roles: ['seller'],
    input: { body: catalogInputSchema },
    response: catalogSchema,
    errorCodes: ['CATALOG_ITEM_CHANGED', 'CATALOG_LIMIT_REACHED'],
    handler: (dependencies, { user, body }) => saveCatalogItems(dependencies, user.id, body.items),
  }),
  defineRoute({
    method: 'delete',
    path: '/catalog/:id',
    summary: 'Delete an item and list the catalog',
    roles: ['seller'],
    input: { params: idParamsSchema },
    response: catalogSchema,
    handler: (dependencies, { user, params }) =>
      deleteCatalogItem(dependencies, user.id, params.id),
  }),
];
