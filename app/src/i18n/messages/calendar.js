export const en = {
  dayPattern: 'EEEE d MMMM',
  today: 'today',
  planCount_zero: 'no plans',
  planCount_one: '1 plan',
  planCount: '{{count}} plans',
  previous: 'Previous month',
  next: 'Next month',
  empty: 'No plans yet',
  emptyHint: 'Plans that you join for this day show here.',
  findPlans: 'Find plans on the map',
};

export const es = {
  dayPattern: "EEEE d 'de' MMMM",
  today: 'hoy',
  planCount_zero: 'sin planes',
  planCount_one: '1 plan',
  planCount: '{{count}} planes',
  previous: 'Mes anterior',
  next: 'Mes siguiente',
  empty: 'Todavía no hay planes',
  emptyHint: 'Acá aparecen los planes de este día a los que te anotás.',
  findPlans: 'Buscar planes en el mapa',
};
