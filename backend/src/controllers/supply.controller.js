import { supplyPage } from '../services/supply.service.js';
import { present, presentPage } from './present.js';
import { presentShopOffer } from './shopping.controller.js';

const presentPurchase = ({ _id, line, bestOffer, ...purchase }) => ({
  ...present({ ...line, _id }, ['name', 'brandName', 'unit', 'image']),
  lastQty: line.qty,
  lastPricePaise: line.unitPricePaise,
  lastOrderedAt: purchase.orderedAt,
  lastWholesalerName: purchase.wholesalerName,
  orderCount: purchase.orderCount,
  onItsWayQty: purchase.onItsWayQty,
  bestOffer: bestOffer ? presentShopOffer(bestOffer) : null,
});

export const list = async ({ actor, query }) =>
  presentPage(await supplyPage(actor.business, query), presentPurchase);
