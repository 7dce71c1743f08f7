import type { Generated } from "kysely";

interface CatalogueRecord {
  id: string;
  version: number;
  body: unknown;
}

export interface CatalogueTables {
  catalogueVersion: { singleton: Generated<boolean>; version: number };
  places: CatalogueRecord;
  operators: CatalogueRecord;
  services: CatalogueRecord;
  timetableParts: { id: string; body: unknown };
}
