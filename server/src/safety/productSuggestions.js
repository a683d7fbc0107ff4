import { findBrands, hasUnlistedBrand } from './brands.js';
import { hasLink } from './links.js';
import { findPrescriptionMedicines } from './prescriptionMedicines.js';
import { PRODUCT_CATALOG } from './productCatalog.js';
import { normalizeText } from './termMatching.js';

const INGREDIENTS_BY_CATEGORY = new Map(
  Object.entries(PRODUCT_CATALOG).map(([category, ingredients]) => [
    normalizeText(category),
    ingredients.map(normalizeText),
  ]),
);

function isInCatalog({ category, keyIngredient }) {
  const ingredients = INGREDIENTS_BY_CATEGORY.get(normalizeText(category)) ?? [];
  return ingredients.includes(normalizeText(keyIngredient));
}

function isGenericText(text) {
  return (
    !hasLink(text) &&
    findBrands(text).length === 0 &&
    !hasUnlistedBrand(text) &&
    findPrescriptionMedicines(text).length === 0
  );
}

/** Whether `suggestion` is in the catalog and names no link, brand or prescription medicine. */
export function isAllowedSuggestion(suggestion) {
  return isInCatalog(suggestion) && [suggestion.reason, suggestion.usageTip].every(isGenericText);
}
