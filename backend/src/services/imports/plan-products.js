import { createHash } from 'node:crypto';
import { changedFields, pick, withRevision } from '#domain/changes.js';
import { missingForReview, skuKey } from '#domain/products.js';
import { newProduct } from '#domain/schemas/product.js';
import { fold } from '#domain/search.js';
import { Product } from '../../models/product.model.js';
import { leafCategories } from '../category.service.js';
import { blankDraft, editedProduct } from '../product.service.js';
import { oneLine, quoted, READERS, RowFault, shown } from './cells.js';
import { indexBy, nameKey, narrow, planRows, repeatGuard, withoutZeros } from './rows.js';

const FIELDS = ['name', 'sku', 'unit', 'categoryId', 'mrpPaise', 'description'];
const productValues = newProduct.partial();

const categoryKey = text =>
  oneLine(
    fold(text)
      .replaceAll('&', ' and ')
      .replace(/\s*[>›]\s*/g, ' > '),
  );

async function categoryChooser(defaultId) {
  const leaves = await leafCategories();
  const named = await indexBy(leaves, ({ name, path }) => [name, path].map(categoryKey));
  const fallback = leaves.find(({ id }) => id === defaultId);
  return (row, current) => {
    const text = row.read('categoryId');
    const key = text && categoryKey(text);
    const matches = narrow(
      named(key),
      ({ path }) => categoryKey(path) === key,
      ({ id }) => id === String(current.categoryId),
    );
    if (matches.length === 1) return matches[0].id;
    const stand = current.categoryId ? undefined : fallback;
    if (text && !stand) {
      const problem = matches[0]
        ? `could be ${matches.map(({ path }) => quoted(path)).join(' or ')}`
        : 'is not a category that holds products';
      row.notes.push(`${quoted(text)} ${problem}, so it was left out.`);
    }
    return stand?.id;
  };
}

/** Made from the name, so that the preview shows the SKU that the product will get. */
function generatedSku(key, isTaken) {
  for (let attempt = 0; ; attempt++) {
    const digest = createHash('sha256').update(`${attempt} ${key}`).digest('hex');
    const sku = `SS-${digest.slice(0, 8).toUpperCase()}`;
    if (!isTaken(sku)) return sku;
  }
}

async function productFinder(brandId, table) {
  const products = await Product.find({ brandId }, '-searchWords').lean();
  const withSku = await indexBy(products, product => product.skuKeys);
  const withBareSku = await indexBy(products, product => product.skuKeys.map(withoutZeros));
  const namesOf = product => [product, withRevision(product)].map(p => nameKey(p.name, p.unit));
  let withName;
  const skuColumn = table.columns.sku?.index;
  const skusInFile = new Set(table.rows.map(({ cells }) => skuKey(shown(cells[skuColumn]))));
  if (skusInFile.has('')) withName = await indexBy(products, namesOf);

  function bySku({ sku, name, unit }) {
    const [product] = withSku(skuKey(sku));
    const [padded] = withBareSku(skuKey(sku));
    if (!product && padded && (!name || namesOf(padded).includes(nameKey(name, unit)))) {
      throw new RowFault(
        `Your SKU is ${quoted(padded.sku)}: Excel has dropped its zeros. Format the column as Text.`,
      );
    }
    return product;
  }

  function byName({ name, unit }, row) {
    const exportedId = row.read('productId');
    const matches = narrow(
      withName?.(nameKey(name, unit)) ?? [],
      product => String(product._id) === exportedId,
      product => !product.skuKeys.some(key => skusInFile.has(key)),
    );
    if (matches.length > 1) {
      throw new RowFault(
        `${matches.length} of your products have this name and size. Add its SKU.`,
      );
    }
    return matches[0];
  }

  return {
    find: (given, row) => (given.sku ? bySku(given) : byName(given, row)),
    isSkuTaken: sku => withSku(skuKey(sku)).length > 0 || skusInFile.has(skuKey(sku)),
  };
}

/** What the row says that the product does not. Whatever matched the two stays as it is spelt. */
function differences(current, given) {
  const { sku, name, unit, ...rest } = given;
  const values = sku ? { name, unit, ...rest } : rest;
  const asRead = {
    ...current,
    name: READERS.text(current.name),
    unit: READERS.text(current.unit),
    description: READERS.paragraphs(current.description),
  };
  return changedFields(asRead, values);
}

/** What each row would do to a brand's products. `product` is the product after it. */
export async function planProducts(actor, table, choices) {
  const chooseCategory = await categoryChooser(choices.categoryId);
  const { find, isSkuTaken } = await productFinder(actor.business._id, table);
  const refuseRepeat = repeatGuard();
  const generated = new Set();

  function planNew(row, given) {
    if (!given.name) {
      throw new RowFault(
        given.sku
          ? 'You have no product with this SKU. Add a name to create it.'
          : 'This row has no name.',
      );
    }
    const key = nameKey(given.name, given.unit);
    refuseRepeat(row, given.sku ? `sku ${skuKey(given.sku)}` : `name ${key}`);
    const draft = blankDraft(actor.business);
    const sku = given.sku ?? generatedSku(key, sku => isSkuTaken(sku) || generated.has(sku));
    generated.add(sku);
    if (!given.mrpPaise) row.notes.push('It has no MRP yet.');
    const product = editedProduct(draft, { ...given, sku, categoryId: chooseCategory(row, draft) });
    return { action: 'create', target: '', product };
  }

  function planExisting(row, given, stored) {
    const target = String(stored._id);
    refuseRepeat(row, target);
    const current = withRevision(stored);
    const changes = differences(current, { ...given, categoryId: chooseCategory(row, current) });
    const product = changes && editedProduct(stored, changes);
    if (!product) return { action: 'unchanged', target, product: stored };
    if (product.pendingRevision) row.notes.push('Buyers see the change once it is approved.');
    return { action: 'update', target, product, before: pick(current, Object.keys(changes)) };
  }

  return planRows(table, row => {
    const given = Object.fromEntries(
      FIELDS.filter(field => field !== 'categoryId').map(field => [field, row.read(field)]),
    );
    row.check(productValues, given);
    const stored = find(given, row);
    const planned = stored ? planExisting(row, given, stored) : planNew(row, given);
    const { status, approvedAt } = planned.product;
    // What was withdrawn or taken down, or rejected and not changed since, is the brand's to resend.
    const isUnsent =
      !approvedAt && (status === 'draft' || (status === 'rejected' && planned.action === 'update'));
    return {
      ...planned,
      values: pick(withRevision(planned.product), FIELDS),
      ...(isUnsent && { canSubmit: !missingForReview(planned.product) }),
    };
  });
}
