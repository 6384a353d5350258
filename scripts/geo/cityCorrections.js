// What the sources lack or get wrong. Points and populations given here are approximate: a
// population only decides the order of the list.

/** GeoNames' codes for the first administrative level. */
export const DEPARTMENTS = {
  '01': 'Alto Paraná',
  '02': 'Amambay',
  '04': 'Caaguazú',
  '05': 'Caazapá',
  '06': 'Central',
  '07': 'Concepción',
  '08': 'Cordillera',
  10: 'Guairá',
  11: 'Itapúa',
  12: 'Misiones',
  13: 'Ñeembucú',
  15: 'Paraguarí',
  16: 'Presidente Hayes',
  17: 'San Pedro',
  19: 'Canindeyú',
  22: 'Asunción',
  23: 'Alto Paraguay',
  24: 'Boquerón',
};

/** The towns that only the Countries States Cities Database has, which gives no populations. */
export const SECOND_SOURCE_POPULATIONS = {
  Luque: 260_000,
  Ypané: 45_000,
  'Julián Augusto Saldívar': 44_000,
  Villeta: 35_000,
  'Puerto Casado': 6000,
  'Capitán Carmelo Peralta': 4000,
  'Mariscal José Félix Estigarribia': 3000,
  'Bahía Negra': 2500,
};

/** By the name in the source. */
export const CORRECTIONS = {
  Asunción: {lat: -25.282, lng: -57.635},
  'Capitán Carmelo Peralta': {name: 'Carmelo Peralta'},
  'Capitán Meza': {lat: -26.83, lng: -55.34},
  Chore: {name: 'Choré', population: 2000},
  'Colonia General Alfredo Stroessner': {name: 'Doctor Juan Eulogio Estigarribia'},
  'Colonia Mauricio José Troche': {name: 'Mauricio José Troche', lat: -25.62, lng: -56.27},
  'Colonia Menno': {name: 'Loma Plata', lat: -22.38, lng: -59.83},
  'Colonia Neuland': {name: 'Neuland'},
  'Colonia Nueva Germania': {name: 'Nueva Germania'},
  'Fernando de la Mora': {lat: -25.32, lng: -57.55},
  Fram: {lat: -27.1, lng: -56.02},
  'General Higinio Morínigo': {lat: -26.03, lng: -56.08},
  'General José María Delgado': {name: 'General Delgado'},
  Guajayvi: {name: 'Guayaibí'},
  Independencia: {lat: -25.71, lng: -56.19},
  Jesús: {name: 'Jesús de Tavarangüé'},
  Lambaré: {lat: -25.34, lng: -57.62},
  'Mariscal José Félix Estigarribia': {name: 'Mariscal Estigarribia'},
  Mbocayaty: {name: 'Mbocayaty del Guairá'},
  Mbutuý: {name: 'Santa Rosa del Mbutuy', lat: -24.98, lng: -56.26},
  Nemby: {name: 'Ñemby'},
  Ñumi: {name: 'Ñumí'},
  'Puerto Mayor Otaño': {name: 'Mayor Otaño', lat: -26.35, lng: -54.72},
  'Puerto Rosario': {name: 'Villa del Rosario', lat: -24.42, lng: -57.11},
  'San Antonio': {lat: -25.42, lng: -57.57},
  'San Isidro de Curuguaty': {name: 'Curuguaty'},
  'San Pedro de Ycuamandiyú': {name: 'San Pedro del Ycuamandiyú'},
  'Santa María': {name: 'Santa María de Fe'},
  'Santa Rosa': {name: 'Santa Rosa de Lima'},
  Sapucaí: {name: 'Sapucái'},
  Villarrica: {lat: -25.78, lng: -56.45},
  Ypacarai: {name: 'Ypacaraí'},
};

/** Outposts, and villages whose point in the source lies far from them. */
export const LEFT_OUT = [
  'Capitán Pablo Lagerenza',
  'Colonia San Lorenzo',
  'Ñacunday',
  'San Pablo de Ycuámandyyú',
  'Veinticinco de Diciembre',
];

/** In neither source: name, department, latitude, longitude and population. */
export const ADDITIONS = [
  ['Hernandarias', 'Alto Paraná', -25.41, -54.64, 65_000],
  ['Minga Guazú', 'Alto Paraná', -25.48, -54.76, 50_000],
  ['San Estanislao', 'San Pedro', -24.66, -56.44, 25_000],
  ['San Ignacio Guazú', 'Misiones', -26.89, -57.03, 24_000],
  ['Santa Rosa del Aguaray', 'San Pedro', -23.82, -56.52, 20_000],
  ['Coronel Bogado', 'Itapúa', -27.17, -56.25, 12_000],
  ['Vallemí', 'Concepción', -22.16, -57.95, 7000],
  ['Alberdi', 'Ñeembucú', -26.19, -58.14, 6000],
  ['Yby Yaú', 'Concepción', -22.96, -56.54, 5000],
  ['Loreto', 'Concepción', -23.27, -57.32, 3000],
  ["Juan Emilio O'Leary", 'Alto Paraná', -25.42, -55.38, 3000],
  ['Humaitá', 'Ñeembucú', -27.07, -58.5, 1500],
];
