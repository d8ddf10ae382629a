export const SERVICE_URLS = {
  linz: 'https://data.linz.govt.nz',
  gazetteer: 'https://gazetteer.linz.govt.nz/gaz.csv',
  doc: 'https://services1.arcgis.com/3JjYDyG3oajxU6HO/arcgis/rest/services',
  tideTables: 'https://static.charts.linz.govt.nz/tide-tables/maj-ports/csv',
  /** LINZ publishes each year's almanac at a new address. */
  secondaryPorts:
    'https://www.linz.govt.nz/sites/default/files/2026-06/NZNA_Secondary-ports-2026-27.csv',
};

export type ServiceUrls = typeof SERVICE_URLS;
